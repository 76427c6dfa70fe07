import type {Role} from '../schemas/accounts';

export const isClinical = (role: Role | null | undefined) => Boolean(role) && role !== 'patient';

/** A patient's session lasts a month on a family phone, so it cannot open a clinical one alone. */
export const needsPasswordToSwitch = (from: Role | null | undefined, to: Role) =>
  isClinical(to) && !isClinical(from);
