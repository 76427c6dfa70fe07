import type {ImportInput, LikelyDuplicate} from '../../../../contract/schemas/imports';

/** `plain` is never asked about. Unanswered, `probable` is joined and `possible` is kept apart. */
export type Sameness = 'plain' | 'probable' | 'possible';

export type Questions = ReturnType<typeof createQuestions>;

/** A row or a record. `label` names it in a question's key. */
export type Comparable = {label: string; describe: () => LikelyDuplicate['other']};

/** Settles which rows are duplicates by the answers given, and keeps the questions that it met. */
export const createQuestions = ({same = [], different = []}: ImportInput) => {
  const answers = new Map([
    ...same.map(key => [key, true] as const),
    ...different.map(key => [key, false] as const),
  ]);
  const asked: LikelyDuplicate[] = [];

  /** Gives the first of `options` that the row is, if any. */
  const settle = <Other extends Comparable>(
    row: Comparable,
    options: {other: Other; sameness: Sameness}[],
  ) => {
    for (const [at, {other, sameness}] of options.entries()) {
      if (sameness === 'plain') {
        return other;
      }
      const key = `${row.label}:${other.label}`;
      const answer = answers.get(key);
      // Whoever has called the likeliest one different is not overruled with the next.
      const isJoined = answer ?? (sameness === 'probable' && at === 0);
      asked.push({
        key,
        row: parseInt(row.label, 10),
        record: row.describe(),
        other: other.describe(),
        isJoined,
        isAnswered: answer !== undefined,
      });
      if (answer !== false) {
        return isJoined ? other : undefined;
      }
    }
    return undefined;
  };

  return {settle, asked};
};
