import { useRef, useState } from 'react';
import { toFailure } from '../../services/failure.service';

interface Attempt {
  /** Resolves to whether the work succeeded. It runs once at a time. */
  attempt(work: () => unknown): Promise<boolean>;
  /** Shows a problem that was found before any work. */
  refuse(problem: string): void;
  busy: boolean;
  problem: string | undefined;
}

/** The busy and failed states of a button's work. */
export const useAttempt = (): Attempt => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  const attempt: Attempt['attempt'] = async work => {
    if (running.current) {
      return false;
    }
    running.current = true;
    setBusy(true);
    setProblem(undefined);
    try {
      await work();
      return true;
    } catch (error) {
      setProblem(toFailure(error).message);
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  return { attempt, refuse: setProblem, busy, problem };
};
