import type {Clinic} from '../../../contract/schemas/clinics';
import {type ClinicProgress, queueSettingFields} from '../../../contract/schemas/clinicSettings';
import {useSignInOptionsQuery} from '../../features/api/accounts/accountApi';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EditSheet} from '../forms/EditSheet';
import {useKeptSheet} from '../forms/useReopen';
import {useChangeClinic} from './useChangeClinic';

type QueueSettingsCardProps = {clinic: Clinic; progress?: ClinicProgress};

export const QueueSettingsCard = ({clinic, progress}: QueueSettingsCardProps) => {
  const {t} = useTranslation(['admin', 'appointments']);
  const {navigate} = useAppNavigation();
  const formats = useFormats();
  const {save, apply} = useChangeClinic();
  const lacksSms = useSignInOptionsQuery().data?.hasSms === false;
  const [isEditing, setIsEditing] = useKeptSheet(['averageConsultation']);
  const measured = progress?.measuredConsultMin;
  return (
    <>
      <Card variant="rows">
        <SettingsRow
          label={t('queue.average')}
          value={formats.minutes(clinic.avgConsultMin)}
          onPress={() => setIsEditing(true)}
        />
        {progress && (
          <SettingsRow
            label={t('queue.measured')}
            value={
              measured
                ? t('queue.median', {
                    length: formats.minutes(measured),
                    visits: progress.measuredCount,
                  })
                : undefined
            }
            placeholder={t('queue.tooFew')}
            actions={
              !!measured &&
              measured !== clinic.avgConsultMin && (
                <Button
                  variant="tint"
                  isCompact
                  label={t('queue.adopt', {length: formats.minutes(measured)})}
                  onPress={() => apply({avgConsultMin: measured})}
                />
              )
            }
          />
        )}
        <SettingsRow label={t('appointments:hours.title')} onPress={() => navigate('Hours')} />
        <SwitchRow
          label={t('queue.remoteJoin')}
          detail={t('queue.remoteJoinDetail')}
          isOn={clinic.remoteJoin}
          onChange={remoteJoin => apply({remoteJoin})}
        />
        <SwitchRow
          label={t('queue.tokenSms')}
          detail={t(lacksSms ? 'queue.noGateway' : 'queue.tokenSmsDetail')}
          isOn={clinic.tokenSms && !lacksSms}
          isDisabled={lacksSms}
          onChange={tokenSms => apply({tokenSms})}
        />
      </Card>
      <EditSheet
        isOpen={isEditing}
        title={t('queue.average')}
        label={t('queue.minutes')}
        initialText={String(clinic.avgConsultMin)}
        keep={{id: ['averageConsultation']}}
        schema={queueSettingFields.avgConsultMin}
        fromText={Number}
        field={{kind: 'integer', hint: t('queue.averageHint'), selectTextOnFocus: true}}
        onSave={avgConsultMin => save({avgConsultMin})}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
};
