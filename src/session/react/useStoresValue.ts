import { useCallback, useSyncExternalStore } from 'react';

type Subscribable = { subscribe(listener: () => void): () => void };

/**
 * A value that is computed from several stores, with a render only when it changes. `stores` must
 * be memoized, and `getValue` must return a stable reference.
 */
export function useStoresValue<Value>(
  stores: readonly Subscribable[],
  getValue: () => Value,
): Value {
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribes = stores.map((store) => store.subscribe(listener));
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, getValue);
}
