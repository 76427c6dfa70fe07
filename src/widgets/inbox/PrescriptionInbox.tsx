import {memo} from 'react';

import {usePharmacyInbox} from '../../features/api/prescriptions/dispensing';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {DataList} from '../../shared/ui/lists/DataList';
import {useTranslation} from '../../shared/ui/useTranslation';
import {SupplyTags} from '../pharmacy/SupplyTags';
import type {InboxListProps} from './inboxList';
import {InboxRow} from './InboxRow';

type PrescriptionRowProps = {
  row: NonNullable<ReturnType<typeof usePharmacyInbox>['items']>[number];
};

const PrescriptionRow = memo(({row}: PrescriptionRowProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  const {navigate} = useAppNavigation();
  const when = useTimeFormats();

  return (
    <InboxRow
      patientName={row.patient.name}
      request={[
        t('medicines', {count: row.itemCount}),
        ...(row.signedName === row.patient.name ? [] : [t('signedFor', {patient: row.signedName})]),
      ].join(' · ')}
      sender={`${row.clinicName} · ${row.doctorName}`}
      time={when.time(row.closedAt ?? row.sentAt)}
      onPress={() => navigate('Dispense', {prescriptionId: row.id})}>
      <SupplyTags {...row} />
    </InboxRow>
  );
});

export const PrescriptionInbox = ({view, q, ...list}: InboxListProps) => {
  const when = useTimeFormats();
  const source = usePharmacyInbox(view, q);

  return (
    <DataList
      {...list}
      source={source}
      keyOf={({id}) => id}
      captionOf={({closedAt, sentAt}) => when.day(closedAt ?? sentAt)}
      renderRow={row => <PrescriptionRow row={row} />}
    />
  );
};
