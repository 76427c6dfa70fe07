import type {Price} from '../../schemas/fees';

/** Words for one kind of thing, in a price's name or a medicine's. The narrowest comes first. */
const KINDS = [
  ['vaccine', 'vaccination', 'toxoid', 'टीका', 'टीकाकरण'],
  ['nebulisation', 'nebulization', 'nebuliser', 'nebulizer', 'respule', 'नेबुलाइज़ेशन'],
  ['dressing', 'ड्रेसिंग', 'पट्टी'],
  ['injection', 'inj', 'इंजेक्शन'],
  ['certificate', 'प्रमाणपत्र'],
];

const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .split(/[\s.,()/+-]+/)
    .filter(Boolean);

/**
 * The price of something given in the clinic, from its names and form: the price that names it most
 * fully, or else the one for its kind.
 */
export const findPrice = (prices: Price[], description: string) => {
  const words = wordsOf(description);
  const listed = prices.map(price => ({price, words: wordsOf(price.name)}));
  const isOfKind = (kind: string[]) => (each: (typeof listed)[number]) =>
    kind.includes(each.words.join(' '));

  const named = listed
    .filter(each => each.words.length > 0 && each.words.every(word => words.includes(word)))
    .filter(each => !isOfKind(KINDS.flat())(each))
    .sort((a, b) => b.words.length - a.words.length);
  const byKind = KINDS.filter(kind => kind.some(word => words.includes(word))).flatMap(kind =>
    listed.filter(isOfKind(kind)),
  );
  return [...named, ...byKind][0]?.price;
};
