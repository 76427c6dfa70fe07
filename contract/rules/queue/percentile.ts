/** Gives the value that a share of these lie below, or 0 if there are none. */
export const percentilesOf = (values: readonly number[]) => {
  const sorted = Float64Array.from(values).sort();
  return (share: number) => sorted[Math.round(share * (sorted.length - 1))] ?? 0;
};
