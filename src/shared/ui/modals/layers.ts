import {createContext, type ReactNode} from 'react';

import {createSignal} from '../../device/subscriptions';

export type Layer = {id: string; label: string; content: ReactNode; onDismiss: () => void};

/** The open sheets and dialogs, lowest first. */
export const createLayerStack = () => {
  const {get, set, subscribe} = createSignal<Layer[]>([]);
  return {
    get,
    subscribe,
    put: (layer: Layer) =>
      set(
        get().some(({id}) => id === layer.id)
          ? get().map(other => (other.id === layer.id ? layer : other))
          : [...get(), layer],
      ),
    remove: (id: string) => set(get().filter(layer => layer.id !== id)),
  };
};

export type LayerStack = ReturnType<typeof createLayerStack>;

export const LayerStackContext = createContext<LayerStack | null>(null);

export const IsInModalContext = createContext(false);
