import type {Warning} from '../../../contract/schemas/prescriptions';
import type {WarningAnswers} from '../../features/api/prescriptions/prescriptionWrites';
import {Button} from '../../shared/ui/Button';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WarningNotices} from './WarningNotices';

/** The result resolves with the doctor's answers, or with nothing if they go back. */
export const useAskAboutWarnings = () => {
  const {t} = useTranslation('prescribing', {keyPrefix: 'warnings'});
  const confirm = useConfirm();

  const askToConfirm = (warnings: Warning[]) =>
    warnings.length === 0 ||
    confirm({
      title: t('title', {count: warnings.length}),
      confirmLabel: t('confirm'),
      cancelLabel: t('goBack'),
      isDanger: true,
      children: <WarningNotices warnings={warnings} />,
    });

  const askToReplace = (warnings: Warning[]) =>
    new Promise<'replace' | 'keepBoth' | 'goBack'>(resolve => {
      const handleKeepBoth = () => resolve('keepBoth');
      void confirm({
        title: t('replaceTitle'),
        text: t('replaceText'),
        confirmLabel: t('replace'),
        cancelLabel: t('goBack'),
        children: (
          <>
            <WarningNotices warnings={warnings} />
            <Button variant="link" label={t('keepBoth')} onPress={handleKeepBoth} />
          </>
        ),
      }).then(isConfirmed => resolve(isConfirmed ? 'replace' : 'goBack'));
    });

  return async (warnings: Warning[]): Promise<WarningAnswers | undefined> => {
    const undispensed = warnings.filter(({rule}) => rule === 'stillUndispensed');
    const choice = undispensed.length > 0 && (await askToReplace(undispensed));
    const replaced = choice === 'replace' ? undispensed : undefined;
    const confirmed = warnings.filter(warning => !replaced?.includes(warning));
    return choice !== 'goBack' && (await askToConfirm(confirmed))
      ? {confirmed, replaced}
      : undefined;
  };
};
