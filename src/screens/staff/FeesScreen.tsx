import * as z from 'zod';

import {feeOfDoctor} from '../../../contract/rules/money/fees';
import {UPI_CURRENCY} from '../../../contract/rules/money/upi';
import {upiIdInput} from '../../../contract/schemas/fees';
import {changeFees} from '../../features/api/clinic/clinicWrites';
import {useClinic} from '../../features/api/clinic/useClinic';
import {useSend} from '../../features/outbox/useSend';
import {Card} from '../../shared/ui/Card';
import {Notice} from '../../shared/ui/Notice';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {SectionHeading} from '../../shared/ui/SectionHeading';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DoctorFeeRow} from '../../widgets/fees/DoctorFeeRow';
import {PriceList} from '../../widgets/fees/PriceList';
import {EditableRow} from '../../widgets/forms/EditableRow';

const optionalUpiId = z
  .string()
  .transform(text => text.trim() || null)
  .pipe(upiIdInput.nullable());

export const FeesScreen = () => {
  const {t} = useTranslation('bills');
  const send = useSend();
  const {fees, doctors = [], currency} = useClinic() ?? {};

  return (
    <ScrollScreen title={t('fees.title')}>
      <Gutter>
        <Notice text={t(fees ? 'fees.onlyNewBills' : 'fees.intro')} />
      </Gutter>
      <SectionHeading title={t('fees.doctors')} />
      <Card variant="rows">
        {doctors.map(doctor => (
          <DoctorFeeRow key={doctor.id} doctor={doctor} fee={feeOfDoctor(fees, doctor.id)} />
        ))}
        {doctors.length === 0 && <SettingsRow label={t('fees.noDoctors')} />}
      </Card>
      <SectionHeading title={t('fees.prices')} />
      <PriceList prices={fees?.prices ?? []} />
      {fees && currency === UPI_CURRENCY && (
        <Card variant="rows">
          <EditableRow
            formId={['upiId']}
            label={t('fees.upiId')}
            value={fees.upiId}
            schema={optionalUpiId}
            field={{kind: 'email', hint: t('fees.upiHint')}}
            onSave={upiId => send(changeFees({upiId}))}
          />
        </Card>
      )}
    </ScrollScreen>
  );
};
