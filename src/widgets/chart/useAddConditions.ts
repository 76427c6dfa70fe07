import {v4 as newId} from 'uuid';

import {conditionIdsOf} from '../../../contract/rules/chart/readConditions';
import {splitConditions} from '../../../contract/rules/chart/splitConditions';
import type {Condition} from '../../../contract/schemas/chart';
import type {Patient} from '../../../contract/schemas/patients';
import {addCondition} from '../../features/api/chart/chartWrites';
import {selectSafetyKnowledge} from '../../features/api/medicines/medicinesApi';
import {useSend} from '../../features/outbox/useSend';
import {useAppSelector} from '../../features/redux/hooks';

export const useAddConditions = (patient: Patient, conditions: Condition[]) => {
  const send = useSend();
  const knowledge = useAppSelector(selectSafetyKnowledge);
  const active = conditions.filter(({status}) => status === 'active').map(({text}) => text);
  const idsOf = (text: string) => (knowledge ? conditionIdsOf(text, knowledge) : []);

  return {
    knowledge,
    idsOf,
    activeIds: active.flatMap(idsOf),
    /** The conditions in a text, without those already there in the same words. */
    listNew: (text: string) =>
      splitConditions(text, knowledge).filter(
        part => !active.some(known => known.toLowerCase() === part.toLowerCase()),
      ),
    add: (text: string) =>
      send(addCondition({id: newId(), patientId: patient.id, patientName: patient.name, text})),
  };
};
