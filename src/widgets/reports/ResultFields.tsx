import Siren from 'lucide-react-native/icons/siren';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Order} from '../../../contract/schemas/orders';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {FormCheckbox} from '../forms/FormCheckbox';
import {FormSwitch} from '../forms/FormSwitch';
import {FormTextField} from '../forms/FormTextField';
import {ReportFileField} from './ReportFileField';
import type {useResultForm} from './useResultForm';

type ResultFieldsProps = ReturnType<typeof useResultForm> & {patient: Order['patient']};

export const ResultFields = ({form, reportId, patient}: ResultFieldsProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'result'});

  return (
    <Card variant="form">
      <ReportFileField form={form} name="file" reportId={reportId} />
      <FormTextField
        multiline
        form={form}
        name="summary"
        label={t('summary')}
        hint={t('summaryHint')}
      />
      <FormCheckbox
        form={form}
        name="isPatientConfirmed"
        label={t('confirm', {name: patient.name})}
        detail={patient.code}

        style={styles.confirm}
      />
      <FormSwitch
        form={form}
        name="isUrgent"
        icon={Siren}
        label={t('urgent')}
        detail={t('urgentHelp')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({confirm: {marginHorizontal: space.gutter}});
