import type {Tenant} from './tenant';

const REVIEW_EVERY_MS = 1000;
// A busy clinic needs a few each second.
const MAX_TURNS = 100;
// A flood that has been slowed takes fewer, and must not pass for over.
const CALM_TURNS = 20;

/** Finds the clinics that took very many turns in the last second, while another clinic was working. */
export const watchForFloods = (onReview: () => void) => {
  const turns = new Map<Tenant, number>();
  let flooding = new Set<Tenant>();
  let timer: NodeJS.Timeout | undefined;

  const reviewSoon = () => setTimeout(review, REVIEW_EVERY_MS).unref();

  const review = () => {
    const greedy = [...turns.keys()].filter(
      tenant => (turns.get(tenant) ?? 0) > (flooding.has(tenant) ? CALM_TURNS : MAX_TURNS),
    );
    flooding = new Set(turns.size > 1 ? greedy : []);
    turns.clear();
    timer = flooding.size > 0 ? reviewSoon() : undefined;
    onReview();
  };

  return {
    countTurn: (tenant: Tenant) => {
      if (tenant.startsWith('clinic:')) {
        turns.set(tenant, (turns.get(tenant) ?? 0) + 1);
        timer ??= reviewSoon();
      }
    },
    isFlooding: (tenant: Tenant) => flooding.has(tenant),
  };
};
