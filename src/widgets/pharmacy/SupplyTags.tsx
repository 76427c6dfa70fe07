import type {InboxPrescription} from '../../../contract/schemas/pharmacyInbox';
import {OLD_PRESCRIPTION_DAYS} from '../../../contract/schemas/prescriptions';
import type {MaybeUnsent} from '../../features/outbox/definePending';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WillSendTag} from '../outbox/WillSendTag';

const TONES = {sent: 'accent', dispensed: 'success', cancelled: 'danger'} as const;

type SupplyTagsProps = MaybeUnsent<Pick<InboxPrescription, 'status'>> &
  Partial<Pick<InboxPrescription, 'notSuppliedCount' | 'hasWarnings' | 'isOld'>>;

export const SupplyTags = ({
  status,
  isUnsent,
  notSuppliedCount,
  hasWarnings,
  isOld,
}: SupplyTagsProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  return (
    <>
      {status !== 'draft' && <StatusTag tone={TONES[status]} label={t(`statuses.${status}`)} />}
      {status === 'sent' && hasWarnings && <StatusTag tone="danger" label={t('hasWarnings')} />}
      {status === 'sent' && isOld && (
        <StatusTag tone="warning" label={t('old', {days: OLD_PRESCRIPTION_DAYS})} />
      )}
      {!!notSuppliedCount && (
        <StatusTag tone="warning" label={t('notSuppliedCount', {number: notSuppliedCount})} />
      )}
      {isUnsent && <WillSendTag />}
    </>
  );
};
