import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function with a constant identity that calls the most recently rendered `callback`. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Arguments) => callbackRef.current(...args), []);
}
