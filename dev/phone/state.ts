import type { Unsubscribe } from '../../src/types/listener.types';
import { DEFAULT_CONDITIONS, STORAGE_KEYS, type Conditions, type HandOffs } from './conditions';

export interface SharedState<State> {
  get(): State;
  change(fields: Partial<State>): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** Kept in localStorage, so that it outlives a restart and both the phone and the panel see it. */
const sharedState = <State>(key: string, initial: State): SharedState<State> => {
  const read = (): State => ({ ...initial, ...JSON.parse(localStorage.getItem(key) ?? '{}') });
  const listeners = new Set<() => void>();
  let state = read();
  const refresh = (): void => {
    state = read();
    [...listeners].forEach(listener => listener());
  };
  window.addEventListener('storage', event => event.key === key && refresh());

  return {
    get: () => state,
    change(fields) {
      localStorage.setItem(key, JSON.stringify({ ...read(), ...fields }));
      refresh();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

export const conditions = sharedState(STORAGE_KEYS.conditions, DEFAULT_CONDITIONS);

export const NO_HAND_OFFS: HandOffs = { opened: [], shared: [], printed: [] };
export const handOffs = sharedState(STORAGE_KEYS.handOffs, NO_HAND_OFFS);

export const handOff = <Kind extends keyof HandOffs>(
  kind: Kind,
  item: HandOffs[Kind][number],
): void => handOffs.change({ [kind]: [...handOffs.get()[kind], item] });

export const onConditionChange = <Name extends keyof Conditions>(
  name: Name,
  listener: (value: Conditions[Name]) => void,
): Unsubscribe => {
  let last = JSON.stringify(conditions.get()[name]);
  return conditions.subscribe(() => {
    const value = conditions.get()[name];
    if (JSON.stringify(value) !== last) {
      last = JSON.stringify(value);
      listener(value);
    }
  });
};
