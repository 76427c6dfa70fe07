import {diagnosisList, isSameText} from './textList';

/** The known diagnoses to offer beside a text, each with the text as a tap on it would leave it. */
export const offerDiagnoses = (text: string, known: readonly string[]) => {
  const parts = diagnosisList.split(text);
  const last = text.trimEnd().endsWith(';') ? '' : (parts.at(-1) ?? '').toLowerCase();
  const completions =
    !last || known.some(each => isSameText(each, last))
      ? []
      : known.filter(each => each.toLowerCase().includes(last) && !diagnosisList.has(text, each));
  const isCompleting = completions.length > 0;
  const kept = isCompleting ? diagnosisList.join(parts.slice(0, -1)) : text;

  return (isCompleting ? completions : known).map(diagnosis => {
    const isChosen = diagnosisList.has(text, diagnosis);
    return {diagnosis, isChosen, text: diagnosisList[isChosen ? 'remove' : 'add'](kept, diagnosis)};
  });
};
