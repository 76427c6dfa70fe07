import type {Tenant} from './tenant';

const REVIEW_EVERY_MS = 1000;
// A busy clinic needs a few each second.
const MAX_TURNS = 100;

/** Finds the clinics that took very many turns in the last second, while another clinic was working. */
export const watchForFloods = (onReview: () => void) => {
  let turns = new Map<Tenant, number>();
  let lastTurns = new Map<Tenant, number>();
  let timer: NodeJS.Timeout | undefined;

  const reviewSoon = () => setTimeout(review, REVIEW_EVERY_MS).unref();

  const review = () => {
    [lastTurns, turns] = [turns, new Map()];
    timer = lastTurns.size > 0 ? reviewSoon() : undefined;
    onReview();
  };

  return {
    countTurn: (tenant: Tenant) => {
      if (tenant.startsWith('clinic:')) {
        turns.set(tenant, (turns.get(tenant) ?? 0) + 1);
        timer ??= reviewSoon();
      }
    },
    isFlooding: (tenant: Tenant) => lastTurns.size > 1 && (lastTurns.get(tenant) ?? 0) > MAX_TURNS,
  };
};
