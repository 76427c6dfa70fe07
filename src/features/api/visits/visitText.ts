import type {Visit} from '../../../../contract/schemas/visits';
import type {VisitText} from './visitWrites';

export const UNWRITTEN = {notes: '', diagnosis: '', printsDiagnosis: true, advice: ''};

/** The visit as the server will have it once this text lands. */
export const withText = <Shown extends Visit>(visit: Shown, text: VisitText = {}): Shown => {
  const {notes = visit.notes, diagnosis = visit.diagnosis, advice = visit.advice} = text;
  // A diagnosis with no word on printing was typed while diagnoses were private.
  const {printsDiagnosis = visit.printsDiagnosis && diagnosis === visit.diagnosis} = text;
  return {...visit, notes, diagnosis, printsDiagnosis, advice};
};
