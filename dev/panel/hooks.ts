import { useEffect, useState, useSyncExternalStore } from 'react';
import type { SharedState } from '../phone/state';

const POLL_MS = 1000;

export const useShared = <State>({ subscribe, get }: SharedState<State>): State =>
  useSyncExternalStore(subscribe, get);

/** The latest answer: undefined before the first, and null while the server doesn't answer. */
export const usePolled = <Answer>(
  ask: () => Promise<Answer>,
): [Answer | null | undefined, (answer: Answer) => void] => {
  const [answer, setAnswer] = useState<Answer | null>();
  useEffect(() => {
    let wanted = true;
    const poll = async (): Promise<void> => {
      const next = await ask().catch(() => null);
      if (wanted) {
        setAnswer(next);
        setTimeout(poll, POLL_MS);
      }
    };
    void poll();
    return () => {
      wanted = false;
    };
  }, [ask]);
  return [answer, setAnswer];
};
