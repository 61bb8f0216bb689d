import { useRef } from 'react';

/** Wraps `action` so that calls made while it runs are ignored, which makes a double tap act once. */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const isRunningRef = useRef(false);

  return async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
    }
  };
}
