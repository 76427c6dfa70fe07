import type {Clinic} from '../../../contract/schemas/clinics';
import {clinicProfileFields} from '../../../contract/schemas/clinicSettings';
import {formatPhone} from '../../features/localisation/formatPhone';
import {Card} from '../../shared/ui/Card';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EditableRow} from '../forms/EditableRow';
import {PictureRow} from '../paper/PictureRow';
import {RegionRow} from './RegionRow';
import {useChangeClinic} from './useChangeClinic';

type ClinicProfileCardProps = {clinic: Clinic; isEditable: boolean};

export const ClinicProfileCard = ({clinic, isEditable}: ClinicProfileCardProps) => {
  const {t} = useTranslation(['admin', 'common']);
  const {save, apply} = useChangeClinic();
  const hint = t('profile.printed');

  if (!isEditable) {
    const placeholder = t('common:states.notSet');
    return (
      <Card variant="rows">
        <SettingsRow label={t('profile.name')} value={clinic.name} />
        <SettingsRow
          label={t('profile.address')}
          value={clinic.address}
          placeholder={placeholder}
        />
        <SettingsRow
          label={t('profile.phone')}
          value={formatPhone(clinic.phone)}
          placeholder={placeholder}
        />
      </Card>
    );
  }
  return (
    <Card variant="rows">
      <EditableRow
        formId={['clinic', 'name']}
        label={t('profile.name')}
        value={clinic.name}
        schema={clinicProfileFields.name}
        field={{kind: 'name', hint}}
        onSave={name => save({name})}
      />
      <EditableRow
        formId={['clinic', 'address']}
        label={t('profile.address')}
        value={clinic.address}
        schema={clinicProfileFields.address}
        field={{multiline: true, hint}}
        onSave={address => save({address})}
      />
      <EditableRow
        formId={['clinic', 'phone']}
        label={t('profile.phone')}
        value={clinic.phone}
        schema={clinicProfileFields.phone}
        field={{kind: 'phone', hint}}
        onSave={phone => save({phone})}
      />
      <PictureRow kind="logo" id={clinic.logoId} />
      <RegionRow region={clinic} onChange={apply} />
    </Card>
  );
};
