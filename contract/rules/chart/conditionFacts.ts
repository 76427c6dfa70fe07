import type {ChartKnowledge} from '../../schemas/chartKnowledge';
import {conditionIndexOf, MOTHERHOOD} from './conditionIndex';
import {withDate, type Fact, type NamedFact} from './fact';
import {readConditions} from './readConditions';

export type DatedText = {text: string; date: string};

const UNSTAGED_KIDNEY_DISEASE = 'ckd';

/**
 * Each condition under its listed name, never the typed text. A rule on liver disease then says
 * "Liver disease" to a pharmacy, and not what caused it.
 */
export const listConditionFacts = ({text, date}: DatedText, knowledge: ChartKnowledge) =>
  readConditions(text, knowledge)
    .mentions.filter(({status}) => status === 'present')
    .flatMap(mention =>
      conditionIndexOf(knowledge)
        .withImplied(mention.id)
        .filter(({id}) => !MOTHERHOOD.includes(id))
        .flatMap(({id, name, nameHi, egfr}): NamedFact[] => {
          const fact: Fact = {
            kind: 'condition',
            topic: egfr ? 'kidney' : mention.id,
            identity: `${mention.id} ${date}`,
            ...withDate({en: name, hi: nameHi}, date),
          };
          if (!egfr) {
            return [[id, fact]];
          }
          const isVague = id === UNSTAGED_KIDNEY_DISEASE;
          return [
            [id, fact],
            ['egfr', {...fact, isVague, figure: {number: egfr, comparator: isVague ? '<=' : null}}],
          ];
        }),
    );
