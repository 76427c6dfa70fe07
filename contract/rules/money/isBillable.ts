import type {WaitStatus} from '../../schemas/queue';

/** Whether a token in this state is charged for. */
export const isBillable = (status?: WaitStatus) =>
  status !== undefined && status !== 'no_show' && status !== 'removed';
