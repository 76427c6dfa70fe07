import type {ShownProblem} from '../useProblemText';

export type LoadState = {
  isLoading: boolean;
  isOffline: boolean;
  problem?: ShownProblem;
  refresh: () => unknown;
};

export type ListSource<Item> = LoadState & {
  /** `undefined` while nothing is known, which is never shown as an empty list. */
  items: readonly Item[] | undefined;
  loadMore?: () => void;
  isLoadingMore?: boolean;
};
