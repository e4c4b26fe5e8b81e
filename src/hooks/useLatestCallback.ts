import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * One identity for a function that changes with every render. React's own useEffectEvent can't be
 * passed as a prop, and in 19.2 it goes stale inside a memoized component.
 */
export function useLatestCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
