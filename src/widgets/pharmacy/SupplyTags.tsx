import {useTranslation} from 'react-i18next';

import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {StatusTag} from '../../shared/ui/StatusTag';
import {WillSendTag} from '../outbox/WillSendTag';

const TONES = {sent: 'accent', dispensed: 'success', cancelled: 'danger'} as const;

export const SupplyTags = ({
  prescription: {status, isUnsent, notSupplied, lateAllergies, confirmedWarnings},
}: {
  prescription: ShownPrescription;
}) => {
  const {t} = useTranslation('centres');
  const hasWarnings = lateAllergies.length + confirmedWarnings.length > 0;
  return (
    <>
      {status !== 'draft' && (
        <StatusTag tone={TONES[status]} label={t(`dispense.statuses.${status}`)} />
      )}
      {status === 'sent' && hasWarnings && (
        <StatusTag tone="danger" label={t('dispense.hasWarnings')} />
      )}
      {notSupplied.length > 0 && (
        <StatusTag
          tone="warning"
          label={t('dispense.notSuppliedCount', {number: notSupplied.length})}
        />
      )}
      {isUnsent && <WillSendTag />}
    </>
  );
};
