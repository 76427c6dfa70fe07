import {useTranslation} from 'react-i18next';

import type {Clinic} from '../../../contract/schemas/clinics';
import {clinicProfileFields} from '../../../contract/schemas/clinicSettings';
import {Card} from '../../shared/ui/Card';
import {EditableRow} from '../accounts/EditableRow';
import {RegionRow} from './RegionRow';
import {useChangeClinic} from './useChangeClinic';

export const ClinicProfileCard = ({clinic}: {clinic: Clinic}) => {
  const {t} = useTranslation('admin');
  const {save, apply} = useChangeClinic();
  const hint = t('profile.printed');
  return (
    <Card variant="rows">
      <EditableRow
        label={t('profile.name')}
        value={clinic.name}
        schema={clinicProfileFields.name}
        field={{kind: 'name', hint}}
        onSave={name => save({name})}
      />
      <EditableRow
        label={t('profile.address')}
        value={clinic.address}
        schema={clinicProfileFields.address}
        field={{multiline: true, hint}}
        onSave={address => save({address})}
      />
      <EditableRow
        label={t('profile.phone')}
        value={clinic.phone}
        schema={clinicProfileFields.phone}
        field={{kind: 'phone', hint}}
        onSave={phone => save({phone})}
      />
      <RegionRow region={clinic} onChange={apply} />
    </Card>
  );
};
