/** Each is stored as it stands here, and put into words by `describeFrequency`. */
export const FREQUENCY_CHIPS = [
  '1-0-0',
  '1-0-1',
  '1-1-1',
  '0-0-1',
  'Once a day',
  'Four times a day',
  'When needed',
  'Once a week',
  'Single dose',
] as const;

export const DURATION_CHIPS_DAYS = [1, 3, 5, 7, 10, 14, 30, 90] as const;

/** Stored in English, and translated by `describeInstructions`. */
export const FOOD_CHIPS = [
  'After food',
  'Before food',
  'With food',
  'On an empty stomach',
] as const;
