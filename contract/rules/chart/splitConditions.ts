import type {ChartKnowledge} from '../../schemas/chartKnowledge';
import {readConditions} from './readConditions';

// Not inside brackets: "Asthma (dust, cold)" is one condition.
const BETWEEN_PARTS = /\s*[,;](?![^()]*\))[\s,;]*/;

/**
 * A list as one text for each condition, so that each can be resolved alone. It stays whole if a
 * part would mean something else by itself, as in "no DM, HTN" and "CKD, stage 4".
 */
export const splitConditions = (text: string, knowledge?: ChartKnowledge) => {
  const whole = text.replace(/^[\s,;]+|[\s,;]+$/g, '');
  const parts = whole.split(BETWEEN_PARTS).filter(Boolean);
  if (!knowledge || parts.length < 2) {
    return whole ? [whole] : [];
  }
  const meaningOf = (part: string) =>
    readConditions(part, knowledge)
      .mentions.map(({id, status}) => `${id} ${status}`)
      .join();
  return parts.map(meaningOf).join() === meaningOf(whole) ? parts : [whole];
};
