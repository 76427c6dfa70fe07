import {useCounterPrescriptions} from '../../features/api/prescriptions/dispensing';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {DataList} from '../../shared/ui/lists/DataList';
import {SupplyTags} from '../pharmacy/SupplyTags';
import type {InboxListProps} from './inboxList';
import {InboxRow} from './InboxRow';

const STATUSES = {incoming: 'sent', done: 'dispensed,cancelled'};

export const PrescriptionInbox = ({view, q, ...list}: InboxListProps) => {
  const {navigate} = useAppNavigation();
  const when = useTimeFormats();
  const source = useCounterPrescriptions({status: STATUSES[view], q});

  return (
    <DataList
      {...list}
      source={source}
      keyOf={({id}) => id}
      captionOf={({sentAt, createdAt}) => when.day(sentAt ?? createdAt)}
      renderRow={prescription => {
        const {id, signed, items, sentAt} = prescription;
        return (
          signed &&
          sentAt && (
            <InboxRow
              patientName={signed.patient.name}
              request={items.map(item => item.name).join(', ')}
              sender={`${signed.clinic.name} · ${signed.prescriber.name}`}
              time={when.time(sentAt)}
              onPress={() => navigate('Dispense', {prescriptionId: id})}>
              <SupplyTags prescription={prescription} />
            </InboxRow>
          )
        );
      }}
    />
  );
};
