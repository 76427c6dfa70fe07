import type {Habits} from '../../schemas/groups';
import type {Medicine} from '../../schemas/medicines';
import type {PrescriptionItem} from '../../schemas/prescriptions';
import {completeOrderLine} from '../directions/completeOrderLine';
import {readDirections} from '../directions/readDirections';
import {isVaccine} from '../medicines/vaccines';
import type {ChildDoseOffer} from './offerChildDose';
import {proposeItem} from './proposeItem';

/** From this age a default that suits the patient is added in one tap, as an adult's is. */
const BY_WEIGHT_UNDER_YEARS = 12;
const GIVEN_HERE = /[\s,]+given here$/i;

type Context = {
  ownDefaults: Habits['ownDefaults'];
  ageYears?: number;
  offerDose?: (medicine: Medicine) => ChildDoseOffer | undefined;
};

/** Unless it is ready, the doctor completes or approves the item in the editor. */
export type Proposal = {item: PrescriptionItem; isReady: boolean; offer?: ChildDoseOffer};

const proposeUsual = (
  medicine: Medicine,
  {ownDefaults, ageYears = Infinity, offerDose}: Context,
): Proposal => {
  const {item, isReady} = proposeItem(medicine, ownDefaults, ageYears);
  const isYoung = ageYears < Math.max(BY_WEIGHT_UNDER_YEARS, medicine.defaultFromAge);
  const offer = isYoung || !isReady ? offerDose?.(medicine) : undefined;
  if (offer) {
    const typed = offer.kind === 'offer' ? offer.typed : {dose: '', frequency: '', days: 0};
    return {item: {...item, ...typed}, isReady: false, offer};
  }
  const {status} = readDirections(item, medicine);
  const hasTiming = status === 'read' || (status === 'unread' && item.frequency !== '');
  const asksForBatch = item.isGivenHere && isVaccine(medicine) && ageYears < Infinity;
  return {item, isReady: isReady && hasTiming && !asksForBatch};
};

/** What picking a medicine gives this patient, with any directions typed after its name. */
export const proposeOrder = (medicine: Medicine, typedLine: string, context: Context): Proposal => {
  const line = typedLine.replace(GIVEN_HERE, '');
  const usual = proposeUsual(medicine, context);
  if (!line) {
    return usual;
  }
  const {typed, isReady} = completeOrderLine(line, usual.item, medicine);
  // A dose that needs the editor still needs it when a line only borrows that dose.
  const statesDose = () =>
    completeOrderLine(line, {...usual.item, dose: ''}, medicine).typed.dose === typed.dose;
  return {
    ...usual,
    item: {...usual.item, ...typed, ...(line !== typedLine && {isGivenHere: true})},
    isReady: isReady && (usual.isReady || statesDose()),
  };
};
