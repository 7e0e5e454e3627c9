import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * Defers a module until it is first shown, which keeps it out of start-up. React.lazy is not used because it
 * holds its fallback for 300 ms, even for a module that is ready, and never retries a failed load.
 */
export function createLazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loadedComponent: ComponentType<Props> | undefined;
  const loadOnce = async (): Promise<ComponentType<Props>> => (loadedComponent ??= await load());
  loaders.push(loadOnce);

  return function LazyComponent(props: Props): ReactNode {
    const [{ Component, error }, setResult] = useState<{ Component?: ComponentType<Props>; error?: unknown }>(
      {
        Component: loadedComponent,
      },
    );
    useEffect(() => {
      if (Component) return;
      loadOnce().then(
        (component) => setResult({ Component: component }),
        (loadError: unknown) => setResult({ error: loadError }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : null;
  };
}

export async function loadLazyComponents(): Promise<void> {
  // A loaded module can register more loaders, which this loop then reaches. A failed load is tried again on use.
  for (const load of loaders) await load().catch(() => undefined);
}
