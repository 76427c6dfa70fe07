const MOST_REMEMBERED = 2000;

/** Doctors write the same few doses and allergies all day, so each text is read only once. */
export const remember = <Result>(read: (text: string) => Result, most = MOST_REMEMBERED) => {
  const results = new Map<string, {result: Result}>();
  return (text: string) => {
    if (results.size >= most) {
      results.clear();
    }
    const known = results.get(text) ?? {result: read(text)};
    results.set(text, known);
    return known.result;
  };
};
