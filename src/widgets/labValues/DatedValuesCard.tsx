import {useState} from 'react';

import {seriesKeyOf, worstFirst} from '../../../contract/rules/chart/labSeries';
import type {LabValue} from '../../../contract/schemas/labValues';
import {useFormats} from '../../features/localisation/useFormats';
import {useMember} from '../../features/session/useSession';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {LabTrendSheet} from './LabTrendSheet';
import {LabValueRow} from './LabValueRow';

type DatedValuesCardProps = {patientId: string; values: readonly LabValue[]};

/** Values that were taken together, the worst first. */
export const DatedValuesCard = ({patientId, values}: DatedValuesCardProps) => {
  const {t} = useTranslation('labs');
  const {date} = useFormats();
  const isCentre = useMember()?.role === 'centre';
  const [openKey, setOpenKey] = useState<string>();

  return (
    values[0] && (
      <>
        <GroupedCard variant="rows" caption={[t('title'), date(values[0].takenOn)]}>
          {[...values].sort(worstFirst).map(value => (
            <LabValueRow
              key={value.id}
              value={value}
              onPress={isCentre ? undefined : () => setOpenKey(seriesKeyOf(value))}
            />
          ))}
        </GroupedCard>
        {!!openKey && (
          <LabTrendSheet
            patientId={patientId}
            keys={[openKey]}
            onClose={() => setOpenKey(undefined)}
          />
        )}
      </>
    )
  );
};
