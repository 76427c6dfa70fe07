/** A word with the spaces after it. A figure takes its unit along, so that no line parts them. */
const WORD = /(?:\d[\d./½]{0,6} (?=\p{L}))?\S+\s*|\s+/gu;
const LETTER = /\P{M}\p{M}*|\p{M}+/gu;

export const wrapText = (text: string, fits: (line: string) => boolean) =>
  text.split('\n').flatMap(paragraph => {
    const words = paragraph.match(WORD) ?? [];
    const lines: string[] = [];
    let line = '';
    for (const piece of words.flatMap(word =>
      fits(word.trimEnd()) ? word : (word.match(LETTER) ?? []),
    )) {
      if (line && !fits((line + piece).trimEnd())) {
        lines.push(line);
        line = '';
      }
      line += piece;
    }
    return [...lines, line].map(each => each.trimEnd());
  });
