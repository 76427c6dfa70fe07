import {typeText} from '../../features/api/visits/typedText';
import {useAppDispatch} from '../../features/redux/hooks';
import {Checkbox} from '../../shared/ui/Checkbox';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useTypedField, type VisitFieldProps} from './useTypedField';

export const PrintDiagnosisBox = (field: VisitFieldProps) => {
  const {t} = useTranslation('records');
  const dispatch = useAppDispatch();
  return (
    <Checkbox
      label={t('notes.printDiagnosis')}
      isChecked={useTypedField(field, 'printsDiagnosis')}
      onChange={printsDiagnosis => dispatch(typeText(field.visit, {printsDiagnosis}))}
    />
  );
};
