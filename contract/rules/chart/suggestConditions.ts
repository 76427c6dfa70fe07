import type {ChartKnowledge} from '../../schemas/chartKnowledge';
import type {Language} from '../../schemas/languages';
import {readConditions} from './readConditions';
import {suggestByName} from './suggestByName';

const BEFORE_LAST_PART = /^.*(?:[,;+&]|\b(?:with|and|no|of|k\/c\/o|kco|h\/o) )\s*/i;

/** Conditions for the part being typed, commonest first. `text` is the line with it completed. */
export const suggestConditions = (typed: string, knowledge: ChartKnowledge, language: Language) => {
  const [kept = ''] = BEFORE_LAST_PART.exec(typed) ?? [];
  const part = typed.slice(kept.length);
  const started = suggestByName(part, knowledge.conditions);
  const found =
    started.length > 0
      ? started
      : readConditions(part, knowledge).mentions.filter(({status}) => status === 'present');
  return found.map(({id, ...names}) => {
    const name = language === 'hi' ? names.nameHi : names.name;
    return {id, name, text: kept + name};
  });
};
