import Siren from 'lucide-react-native/icons/siren';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Order} from '../../../contract/schemas/orders';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {TickBox} from '../../shared/ui/TickBox';
import {ReportFileField} from './ReportFileField';
import type {useResultForm} from './useResultForm';

type ResultFieldsProps = {form: ReturnType<typeof useResultForm>; patient: Order['patient']};

export const ResultFields = ({form: {control, upload}, patient}: ResultFieldsProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'result'});
  const urgent = useController({control, name: 'isUrgent'}).field;
  const confirmed = useController({control, name: 'isPatientConfirmed'}).field;

  return (
    <Card variant="form">
      <ReportFileField upload={upload} />
      <FormTextField
        multiline
        control={control}
        name="summary"
        label={t('summary')}
        hint={t('summaryHint')}
      />
      <TickBox
        label={t('confirm', {name: patient.name})}
        detail={patient.code}
        isChecked={confirmed.value}
        onChange={confirmed.onChange}
        style={styles.confirm}
      />
      <SwitchRow
        icon={Siren}
        label={t('urgent')}
        detail={t('urgentHelp')}
        isOn={urgent.value}
        onChange={urgent.onChange}
      />
    </Card>
  );
};

const styles = StyleSheet.create({confirm: {marginHorizontal: space.gutter}});
