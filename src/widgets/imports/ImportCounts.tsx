import type {Import} from '../../../contract/schemas/imports';
import {useFormats} from '../../features/localisation/useFormats';
import {Card} from '../../shared/ui/Card';
import {FigurePill} from '../../shared/ui/FigurePill';
import {useTranslation} from '../../shared/ui/useTranslation';

export const ImportCounts = ({result}: {result: Import}) => {
  const {t} = useTranslation('imports');
  const formats = useFormats();
  const {kind, dryRun, created, skippedAs, amended, failed} = result;
  const others = [
    {label: t('counts.known'), count: skippedAs.known},
    {label: t('counts.amended'), count: amended},
    {label: t('counts.repeated'), count: skippedAs.repeated},
    {label: t(`counts.gone.${kind}`), count: skippedAs.gone},
    {label: t('counts.likely'), count: result.likelyDuplicateCount},
    {label: t('counts.failed'), count: failed},
  ].filter(({count}) => count > 0);

  return (
    <Card variant="text">
      <FigurePill
        label={t(dryRun ? 'counts.toCreate' : 'counts.created')}
        value={formats.number(created)}
      />
      {others.map(({label, count}) => (
        <FigurePill key={label} label={label} value={formats.number(count)} />
      ))}
    </Card>
  );
};
