import type {WAYS_GIVEN} from '../../schemas/limits';
import type {SafetyKnowledge} from '../../schemas/safetyKnowledge';
import {listDoses} from '../directions/schedule';
import {readRoute} from '../medicines/routes';
import {describeReason, directionFactsOf, type Exposure} from './exposure';
import type {Finding} from './findings';
import {hasLabelWord} from './limitsFor';

const WAY_WORDS: Record<(typeof WAYS_GIVEN)[number], {way: string; wayHi: string}> = {
  oral: {way: 'by mouth', wayHi: 'मुँह से'},
  sublingual: {way: 'under the tongue', wayHi: 'जीभ के नीचे'},
  intravenous: {way: 'into a vein', wayHi: 'नस में'},
  intramuscular: {way: 'into a muscle', wayHi: 'मांसपेशी में'},
  subcutaneous: {way: 'under the skin', wayHi: 'त्वचा के नीचे'},
  intradermal: {way: 'into the skin', wayHi: 'त्वचा के अंदर'},
  inhaled: {way: 'by inhalation', wayHi: 'साँस से'},
  nebulised: {way: 'by nebuliser', wayHi: 'नेब्युलाइज़र से'},
  rectal: {way: 'into the rectum', wayHi: 'गुदा में'},
  vaginal: {way: 'into the vagina', wayHi: 'योनि में'},
  eye: {way: 'in the eye', wayHi: 'आँख में'},
  ear: {way: 'in the ear', wayHi: 'कान में'},
  nostril: {way: 'in the nose', wayHi: 'नाक में'},
};

const ORAL_FORMS = ['suspension', 'susp', 'elixir', 'linctus', 'sachet'];

/** A route that was only assumed, for want of a form, forbids nothing. */
const statedRouteOf = (exposure: Exposure) => {
  const {item, medicine, contents, directions} = exposure;
  const doseUnit = directions && listDoses(directions)[0]?.unit;
  const isStated =
    medicine?.source === 'starter' ||
    contents.route === 'injection' ||
    readRoute(`${item.name} ${medicine?.form ?? ''}`) ||
    (contents.route === 'oral' &&
      (hasLabelWord(exposure, ORAL_FORMS) || doseUnit === 'tablet' || doseUnit === 'capsule'));
  return isStated ? contents.route : undefined;
};

/** A route or site in the directions that this medicine must not go by. */
export const checkRoute = (exposure: Exposure, knowledge: SafetyKnowledge): Finding | undefined => {
  const {item, contents, directions} = exposure;
  if (!directions?.route && !directions?.site) {
    return undefined;
  }
  const productRoute = statedRouteOf(exposure);
  const holdsAny = (subjects: string[]) =>
    contents.substances.some(({ids}) => ids.some(id => subjects.includes(id)));
  for (const {
    productRoutes,
    subjects,
    except = [],
    labelHas,
    never,
    reason,
  } of knowledge.routeLimits) {
    const way = never.find(each => each === directions.route || each === directions.site?.part);
    if (
      way &&
      (productRoutes?.some(route => route === productRoute) ?? true) &&
      (!subjects || holdsAny(subjects)) &&
      !holdsAny(except) &&
      hasLabelWord(exposure, labelHas)
    ) {
      return {
        severity: 'block',
        kind: 'route',
        rule: 'forbiddenRoute',
        medicineIds: [item.medicineId],
        values: {medicine: item.name, ...WAY_WORDS[way], ...describeReason(reason, knowledge)},
        facts: [...directionFactsOf(exposure), way, reason],
      };
    }
  }
  return undefined;
};
