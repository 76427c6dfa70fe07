import {type ComponentType, useEffect, useState} from 'react';

const loaders: (() => Promise<void>)[] = [];

/**
 * A component, such as a sheet, whose code stays out of its screen's first download. Unlike
 * `React.lazy`, it renders at once when preloaded, and a failed fetch is tried again.
 */
export const lazyPart = <Props extends object>(fetchPart: () => Promise<ComponentType<Props>>) => {
  let Loaded: ComponentType<Props> | undefined;
  const load = async () => {
    Loaded = await fetchPart();
  };
  loaders.push(load);

  const LazyPart = (props: Props) => {
    const [{Part, error}, setState] = useState({Part: Loaded, error: undefined});
    useEffect(() => {
      if (!Part) {
        load().then(
          () => setState({Part: Loaded, error: undefined}),
          failure => setState({Part, error: failure}),
        );
      }
    }, [Part]);

    if (error) {
      throw error;
    }
    return Part && <Part {...props} />;
  };

  return Object.assign(LazyPart, {load});
};

/** One that fails is loaded again when it is shown. */
export const preloadParts = async () => {
  for (const load of loaders.splice(0)) {
    await load().catch(() => {});
  }
};
