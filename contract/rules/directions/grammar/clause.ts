import type {
  AdministrationRoute,
  DayTime,
  DoseUnit,
  Food,
  Range,
  Repeat,
  Site,
  Symptom,
} from '../../../schemas/directions';

/** An amount as it was typed, perhaps with no unit. */
export type WrittenDose = Range & {unit?: DoseUnit; isPerKg?: boolean; isFraction?: boolean};

/** One thing that the text says. What the clauses mean together is worked out in `meaning/`. */
export type Clause =
  | {kind: 'dose'; dose: WrittenDose}
  | {kind: 'unit'; unit: DoseUnit}
  | {kind: 'apply'}
  | {kind: 'inject'}
  /** "875/125 mg", or with `perMl`, "250 mg/5 ml". */
  | {kind: 'strength'; amounts: number[]; unit: DoseUnit; perMl?: number}
  | {kind: 'dailyTotal'}
  /** "1-0-1", or "4-3-2-1". */
  | {kind: 'pattern'; amounts: number[]; unit?: DoseUnit}
  /** The 2 of "2x3". */
  | {kind: 'multiplier'; amount: number}
  /** The 2 of "2/day", which could count doses or tablets. */
  | {kind: 'bareCount'; count: number}
  | {kind: 'slots'; slots: (DayTime & {dose: WrittenDose})[]}
  | {kind: 'times'; times: Range; isADay: boolean}
  | {kind: 'hours'; hours: Range}
  | {kind: 'dayTimes'; times: DayTime[]}
  | {kind: 'daily'}
  | {kind: 'repeat'; repeat: Repeat}
  | {kind: 'duration'; days: number; firstDay?: number; months?: number}
  /** "x 5", or with `isDoses`, "for 5 doses". */
  | {kind: 'courseCount'; count: number; isDoses: boolean}
  | {kind: 'then'; afterDays?: number}
  | {kind: 'taper'; stepDays?: number; change?: {by: WrittenDose; sign: 1 | -1}}
  | {kind: 'asNeeded'}
  | {kind: 'symptoms'; symptoms: Symptom[]; feverAbove?: number}
  /** A gap that only as-needed doses can have: "may repeat after 2 hours". */
  | {kind: 'leastGap'; hours: Range}
  | {kind: 'maxDoses'; count: number; isExtra?: boolean; isBare?: boolean}
  | {kind: 'maxAmount'; dose: WrittenDose}
  | {kind: 'and'}
  | {kind: 'or'}
  | {kind: 'extra'}
  | {kind: 'food'; food: Food}
  | {kind: 'route'; route: AdministrationRoute}
  | {kind: 'site'; site: Site}
  /** "BE" is both eyes or both ears, by the product. */
  | {kind: 'side'; side: Site['side']}
  | {kind: 'advice'; text: string}
  /** Words with more than one meaning. */
  | {kind: 'either'; meanings: Clause[][]};

export type ClauseKind = Clause['kind'];

export const ofKind = <Kind extends ClauseKind>(clauses: readonly Clause[], kind: Kind) =>
  clauses.filter((clause): clause is Extract<Clause, {kind: Kind}> => clause.kind === kind);

export const hasKind = (clauses: readonly Clause[], ...kinds: ClauseKind[]) =>
  clauses.some(clause => kinds.includes(clause.kind));

/** "12-0-8" gives amounts, where "1-0-1" may only mark the times. */
export const statesAmount = (clauses: readonly Clause[]) =>
  hasKind(clauses, 'dose', 'slots') ||
  [
    ...ofKind(clauses, 'pattern').flatMap(({amounts}) => amounts),
    ...ofKind(clauses, 'multiplier').map(({amount}) => amount),
  ].some(figure => figure !== 0 && figure !== 1);
