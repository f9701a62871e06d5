import { useEffect, useEffectEvent, useState } from 'react';

interface TypedText {
  text: string;
  type(text: string): void;
  commit(): void;
}

/** A field over a stored text. Typing is saved after a pause, on `commit`, and on leaving. */
export const useTypedText = (
  stored: string,
  save: (text: string) => void,
  pauseMs: number,
): TypedText => {
  const [unsaved, setUnsaved] = useState<string | null>(null);

  const commit = (): void => {
    if (unsaved !== null && unsaved !== stored) {
      save(unsaved);
    }
  };
  const commitLatest = useEffectEvent(commit);

  if (unsaved === stored) {
    setUnsaved(null);
  }

  useEffect(() => {
    if (unsaved !== null) {
      const timer = setTimeout(() => commitLatest(), pauseMs);
      return () => clearTimeout(timer);
    }
  }, [unsaved, pauseMs]);

  useEffect(() => () => commitLatest(), []);

  return { text: unsaved ?? stored, type: setUnsaved, commit };
};
