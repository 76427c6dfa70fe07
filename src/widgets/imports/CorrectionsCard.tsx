import type {ImportPreview} from '../../../contract/schemas/imports';
import {DetailText} from '../../shared/ui/DetailText';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {LongListCard} from './LongListCard';

type CorrectionsCardProps = Pick<ImportPreview, 'corrections'> & {total: number};

export const CorrectionsCard = ({corrections, total}: CorrectionsCardProps) => {
  const {t} = useTranslation('imports');

  return (
    <LongListCard
      caption={t('corrections.caption')}
      help={t('corrections.help')}
      items={corrections}
      total={total}
      renderItem={({name, changes}) => (
        <>
          <Text variant="rowTitle">{name}</Text>
          {changes.map(({field, from, to}) => (
            <DetailText key={field}>
              {t(from ? 'corrections.changed' : 'corrections.filled', {
                field: t(`fields.${field}`),
                from,
                to,
              })}
            </DetailText>
          ))}
        </>
      )}
    />
  );
};
