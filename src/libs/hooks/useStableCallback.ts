import { useCallback, useLayoutEffect, useRef } from 'react';

/** One unchanging function that calls the latest callback, for children that must not re-render. */
export const useStableCallback = <Argument>(
  callback: (argument: Argument) => void,
): ((argument: Argument) => void) => {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback(argument => latest.current(argument), []);
};
