import {useState} from 'react';

import {useHasFees} from '../../features/api/bills/useBills';
import {useMember} from '../../features/session/useSession';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {Screen} from '../../shared/ui/screen/Screen';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ReceiptList} from '../../widgets/bills/ReceiptList';
import {LettersCard} from '../../widgets/letters/LettersCard';
import {NoticeBell} from '../../widgets/notices/NoticeBell';
import {OwnVisitsList} from '../../widgets/paper/OwnVisitsList';
import {OwnPrescriptionsList} from '../../widgets/records/OwnPrescriptionsList';
import {ResultsList} from '../../widgets/records/ResultsList';

const LISTS = {
  prescriptions: OwnPrescriptionsList,
  visits: OwnVisitsList,
  reports: ResultsList,
  receipts: ReceiptList,
};
const KINDS = Object.keys(LISTS) as (keyof typeof LISTS)[];

export const MyRecordsScreen = () => {
  const {t} = useTranslation(['wait', 'common']);
  const member = useMember();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('prescriptions');
  const List = LISTS[kind];
  const hasFees = useHasFees();
  const kinds = KINDS.filter(each => each !== 'receipts' || hasFees);

  return (
    <Screen
      title={t('common:tabs.myRecords')}
      subtitle={member?.displayName}
      actions={<NoticeBell />}>
      {member?.patientId && (
        <List
          patientId={member.patientId}
          header={
            <>
              <Gutter>
                <SegmentedTabs
                  options={kinds.map(value => ({value, label: t(`records.${value}`)}))}
                  value={kind}
                  onChange={setKind}
                />
              </Gutter>
              {kind === 'visits' && <LettersCard patientId={member.patientId} />}
            </>
          }
        />
      )}
    </Screen>
  );
};
