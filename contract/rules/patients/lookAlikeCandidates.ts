import {readName} from '../names/readName';
import {sameNameStarts, slipStarts} from '../names/soundKeys';
import {findBySound} from './findBySound';
import type {Listed} from './findExactMatches';
import type {TypedPatient} from './lookAlikes';

const MAX_NAMESAKES = 300;
const MAX_OF_EACH_SLIP = 10;

/** Comparing names is slow, so only those who share a phone, a birth date or a sound are compared. */
export const findLookAlikeCandidates = <Known extends Listed & TypedPatient>(
  patients: readonly Known[],
  {name, phone, dob, dobIsEstimate}: TypedPatient,
) => {
  const typed = readName(name);
  const sharing = patients.filter(
    known =>
      (phone && (known.phone === phone || known.otherPhones?.includes(phone))) ||
      (!dobIsEstimate && known.dob === dob),
  );
  return [
    ...new Set([
      ...sharing,
      ...findBySound(patients, sameNameStarts(typed), MAX_NAMESAKES),
      // Without a birth date or a phone, a slip is never enough.
      ...(dob ? findBySound(patients, slipStarts(typed), MAX_OF_EACH_SLIP) : []),
    ]),
  ];
};
