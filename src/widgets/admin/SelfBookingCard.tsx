import {SELF_BOOKING_DAYS} from '../../../contract/rules/hours/slots';
import type {Clinic} from '../../../contract/schemas/clinics';
import {queueSettingFields} from '../../../contract/schemas/clinicSettings';
import {Card} from '../../shared/ui/Card';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EditSheet} from '../forms/EditSheet';
import {useKeptSheet} from '../forms/useReopen';
import {useChangeClinic} from './useChangeClinic';

export const SelfBookingCard = ({clinic}: {clinic: Clinic}) => {
  const {t} = useTranslation('appointments');
  const {save, apply} = useChangeClinic();
  const [isEditing, setIsEditing] = useKeptSheet(['selfBookingLimit']);
  return (
    <>
      <Card variant="rows">
        <SwitchRow
          label={t('selfBooking.label')}
          detail={t('selfBooking.detail', {days: SELF_BOOKING_DAYS})}
          isOn={clinic.selfBooking}
          onChange={selfBooking => apply({selfBooking})}
        />
        {clinic.selfBooking && (
          <SettingsRow
            label={t('selfBooking.limit')}
            value={String(clinic.selfBookingLimit)}
            onPress={() => setIsEditing(true)}
          />
        )}
      </Card>
      <EditSheet
        isOpen={isEditing}
        title={t('selfBooking.label')}
        label={t('selfBooking.limit')}
        initialText={String(clinic.selfBookingLimit)}
        keep={{id: ['selfBookingLimit']}}
        schema={queueSettingFields.selfBookingLimit}
        fromText={Number}
        field={{kind: 'integer', hint: t('selfBooking.limitHint'), selectTextOnFocus: true}}
        onSave={selfBookingLimit => save({selfBookingLimit})}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
};
