import {isInitial, joinWords, type NameWord, OUTLINE_LETTERS} from './nameWord';
import {isOptional, type Name} from './readName';

// A key is a name's outlines in one order, each followed by a space, and then this mark. It sorts
// before every letter, so the shortest names come first among the keys that begin alike.
const END = '.';
const MAX_WORDS = 4;
const MIN_LETTERS_OF_TWO_WORDS = 6;

const distinct = (keys: string[]) => [...new Set(keys)];
const startOf = (outlines: string[]) => `${outlines.join(' ')} `;
const keyOf = (outlines: string[]) => startOf(outlines) + END;

/** Whole words and then initials, since no key begins with an initial. */
const outlinesOf = (words: NameWord[]) => {
  const whole = words.filter(word => !isInitial(word));
  whole.splice(MAX_WORDS - 1, whole.length - MAX_WORDS);
  const all = [...whole, ...words.filter(isInitial)].slice(0, MAX_WORDS);
  return {outlines: all.map(({outline}) => outline), wholeCount: whole.length};
};

const leadWith = (outlines: string[], ...leads: number[]) => [
  ...leads.flatMap(at => outlines[at] ?? []),
  ...outlines.filter((_outline, at) => !leads.includes(at)),
];

/** Each pair of words leads once, and the last word also leads the first. */
const ordersOf = (words: NameWord[]) => {
  const {outlines, wholeCount} = outlinesOf(words);
  const orders = wholeCount > 1 ? [leadWith(outlines, wholeCount - 1, 0)] : [];
  for (let first = 0; first < wholeCount; first++) {
    for (let second = first + 1; second < Math.max(outlines.length, 2); second++) {
      orders.push(leadWith(outlines, first, second));
    }
  }
  return orders;
};

/** What a name is indexed under. The server stores these, so a change needs a migration. */
export const soundKeysOf = ({readings}: Name) => distinct(readings.flatMap(ordersOf).map(keyOf));

const replaceAt = <Item>(items: Item[], at: number, count: number, ...others: Item[]) => [
  ...items.slice(0, at),
  ...others,
  ...items.slice(at + count),
];

const joinsOf = (words: NameWord[]) =>
  words.slice(1).flatMap((_word, at) => {
    const neighbours = words.slice(at, at + 2);
    return neighbours.some(isInitial)
      ? []
      : [outlinesOf(replaceAt(words, at, 2, joinWords(neighbours))).outlines];
  });

// The second part may begin with a vowel or an H, or with the letter that ends the first.
const splitsOf = (words: NameWord[]) => {
  const {outlines} = outlinesOf(words);
  const long = words.filter(({spelling}) => spelling.length >= MIN_LETTERS_OF_TWO_WORDS);
  return outlines.flatMap((outline, at) =>
    long.some(word => word.outline === outline)
      ? [...outline.slice(1)].flatMap((_letter, cut) =>
          ['', 'a', 'h', outline.charAt(cut)].map(lost =>
            replaceAt(outlines, at, 1, outline.slice(0, cut + 1), lost + outline.slice(cut + 1)),
          ),
        )
      : [],
  );
};

/** The name with one word left out, or with all but one or two words cut to initials. */
const shorteningsOf = (words: NameWord[]) => {
  const {outlines, wholeCount} = outlinesOf(words);
  const keeping = (...kept: number[]) =>
    leadWith(outlines, ...kept).map((outline, at) =>
      at < kept.length ? outline : outline.charAt(0),
    );
  return [
    outlinesOf(words.filter(word => !isOptional(word) && !isInitial(word))).outlines,
    ...outlines.slice(0, wholeCount).map((_outline, at) => keeping(at)),
    ...(wholeCount > 2 ? [keeping(0, wholeCount - 1), keeping(0, 1), keeping(1, 2)] : []),
    ...(outlines.length > 2 ? outlines.map((_outline, at) => replaceAt(outlines, at, 1)) : []),
  ];
};

/** How the keys of the same name begin, however it is spelt, spaced, ordered or shortened. */
export const sameNameStarts = ({readings}: Name) =>
  distinct(
    readings.flatMap(words => {
      const orders = [...ordersOf(words), ...joinsOf(words), ...splitsOf(words)];
      return [...orders.map(startOf), ...shorteningsOf(words).map(keyOf)];
    }),
  );

/** For a name whose last word is unfinished, or whose initials are written out in the record. */
const unfinishedStarts = ({readings}: Name) =>
  readings.flatMap(words => {
    const {outlines, wholeCount} = outlinesOf(words);
    return wholeCount > 0 ? outlines.slice(0, wholeCount + 1).join(' ') : [];
  });

/** For a search. A start is left out if its keys come first among those of a shorter one. */
export const searchStarts = (name: Name) => {
  const starts = distinct([...sameNameStarts(name), ...unfinishedStarts(name)]);
  return starts.filter(
    start => !([' ', END].includes(start.slice(-1)) && starts.includes(start.slice(0, -1))),
  );
};

const slipsOf = (outline: string) =>
  [...outline, ''].flatMap((letter, at) => {
    const [before, after] = [outline.slice(0, at), outline.slice(at + 1)];
    return [
      before + after,
      before + after.charAt(0) + letter + after.slice(1),
      ...OUTLINE_LETTERS.slice(0, at === 0 ? undefined : -2).flatMap(other => [
        before + other + after,
        before + other + letter + after,
      ]),
    ];
  });

/** For a name with a wrong consonant, or with a word that the record lacks. */
export const slipStarts = ({readings}: Name) =>
  distinct(
    readings.flatMap(words => {
      const {outlines, wholeCount} = outlinesOf(words);
      const pairs = ordersOf(words).map(order => startOf(order.slice(0, 2)));
      const leads = leadWith(outlines, 0, Math.max(wholeCount - 1, 1)).slice(0, 2);
      const slips = leads
        .slice(0, wholeCount)
        .flatMap((lead, at) => slipsOf(lead).map(slip => startOf(replaceAt(leads, at, 1, slip))));
      return [...pairs, ...slips, keyOf(outlines.slice(0, 1))];
    }),
  );
