import { useEffect, useRef, useState } from 'react';

/** A boolean state that resets to false `timeoutMs` after it was last set to true. */
export const useTimedFlag = (timeoutMs: number): [boolean, (value: boolean) => void] => {
  const [flag, setFlag] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  const setTimedFlag = (value: boolean): void => {
    clearTimeout(timer.current);
    setFlag(value);
    if (value) {
      timer.current = setTimeout(() => setFlag(false), timeoutMs);
    }
  };
  return [flag, setTimedFlag];
};
