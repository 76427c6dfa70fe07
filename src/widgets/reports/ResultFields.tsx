import Siren from 'lucide-react-native/icons/siren';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import type {Order} from '../../../contract/schemas/orders';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {DetailText} from '../../shared/ui/DetailText';
import {Notice} from '../../shared/ui/Notice';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormCheckbox} from '../forms/FormCheckbox';
import {FormSwitch} from '../forms/FormSwitch';
import {FormTextField} from '../forms/FormTextField';
import {LabValuesField} from '../labValues/LabValuesField';
import {ReportFileField} from './ReportFileField';
import type {useResultForm} from './useResultForm';

type ResultFieldsProps = ReturnType<typeof useResultForm> & {order: Order};

const UrgentField = ({form, lab}: Pick<ResultFieldsProps, 'form' | 'lab'>) => {
  const {t} = useTranslation(['centres', 'labs']);
  const entries = useWatch({control: form.control, name: 'entries'});
  return entries.some(entry => lab.judge(entry).flag === 'critical') ? (
    <Notice
      tone="danger"
      icon={Siren}
      title={t('labs:form.urgentTitle')}
      text={t('labs:form.urgentText')}
    />
  ) : (
    <FormSwitch
      form={form}
      name="isUrgent"
      icon={Siren}
      label={t('result.urgent')}
      detail={t('result.urgentHelp')}
    />
  );
};

export const ResultFields = ({form, lab, reportId, order}: ResultFieldsProps) => {
  const {t} = useTranslation(['centres', 'labs']);
  const {patient} = order;

  return (
    <Card variant="form">
      <ReportFileField form={form} name="file" reportId={reportId} />
      {order.centreType === 'lab' && (
        <>
          <View style={styles.heading}>
            <Text>{t('labs:form.heading')}</Text>
            <DetailText>{t('labs:form.help')}</DetailText>
          </View>
          <LabValuesField form={form} name="entries" lab={lab} ordered={order.testType} />
        </>
      )}
      <FormTextField
        multiline
        form={form}
        name="summary"
        label={t('result.summary')}
        hint={t('result.summaryHint')}
      />
      <FormCheckbox
        form={form}
        name="isPatientConfirmed"
        label={t('result.confirm', {name: patient.name})}
        detail={patient.code}

        style={styles.confirm}
      />
      <UrgentField form={form} lab={lab} />
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {gap: 2, marginHorizontal: space.md, marginBottom: space.xs},
  confirm: {marginHorizontal: space.gutter},
});
