import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {seriesKeyOf, worstFirst} from '../../../contract/rules/chart/labSeries';
import type {Report} from '../../../contract/schemas/reports';
import {useReportValues} from '../../features/api/labValues/useLabValues';
import {useFormats} from '../../features/localisation/useFormats';
import {useMember} from '../../features/session/useSession';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {LabTrendSheet} from './LabTrendSheet';
import {LabValueRow} from './LabValueRow';

export const ReportValuesCard = ({report}: {report: Report}) => {
  const {t} = useTranslation('labs');
  const {date} = useFormats();
  const isCentre = useMember()?.role === 'centre';
  const values = useReportValues(report.id).sort(worstFirst);
  const [openKey, setOpenKey] = useState<string>();

  return (
    values[0] && (
      <>
        <GroupedCard variant="rows" caption={[t('title'), date(values[0].takenOn)]}>
          {values.map(value => (
            <LabValueRow
              key={value.id}
              value={value}
              onPress={isCentre ? undefined : () => setOpenKey(seriesKeyOf(value))}
            />
          ))}
        </GroupedCard>
        {!!openKey && (
          <LabTrendSheet
            patientId={report.patientId}
            keys={[openKey]}
            onClose={() => setOpenKey(undefined)}
          />
        )}
      </>
    )
  );
};
