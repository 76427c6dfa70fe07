import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {allergiesNotIn} from '../../../contract/rules/patients/allergies';
import type {Patient} from '../../../contract/schemas/patients';
import {changeAllergies} from '../../features/api/patients/patientWrites';
import {useSend} from '../../features/outbox/useSend';
import {Button} from '../../shared/ui/Button';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {Notice} from '../../shared/ui/Notice';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {useSaving} from '../../shared/ui/useSaving';
import {allergiesOf, AllergyField} from './AllergyField';

export const AllergySheet = ({patient, onClose}: {patient: Patient; onClose: () => void}) => {
  const {t} = useTranslation(['patients', 'common']);
  const send = useSend();
  // Changes are measured from what was shown, so an allergy added elsewhere meanwhile survives.
  const [shown] = useState(patient);
  const [answer, setAnswer] = useState({
    allergies: shown.allergies,
    isNoneKnown: shown.allergiesAsked,
    typed: '',
  });
  const {problem, closeAfter} = useSaving(onClose);

  const change = {
    add: allergiesNotIn(allergiesOf(answer), shown.allergies),
    remove: allergiesNotIn(shown.allergies, allergiesOf(answer)),
    noneKnown: answer.isNoneKnown && !shown.allergiesAsked,
  };
  const isDirty = change.add.length > 0 || change.remove.length > 0 || change.noneKnown;

  const handleSave = () =>
    isDirty
      ? closeAfter(send(changeAllergies({id: shown.id, name: shown.name, change})))
      : onClose();

  return (
    <Sheet
      title={t('allergies.title')}
      subtitle={shown.name}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={handleSave} />}>
      <AllergyField
        autoFocus
        value={answer}
        onChange={next =>
          setAnswer({...next, isNoneKnown: next.isNoneKnown || shown.allergiesAsked})
        }
      />
      {change.remove.length > 0 && (
        <Notice
          tone="warning"
          text={t('allergies.removing', {allergies: change.remove.join(', ')})}
        />
      )}
      <ProblemNotice problem={problem} />
    </Sheet>
  );
};
