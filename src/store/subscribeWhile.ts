import type { Unsubscribe } from '../types/listener.types';
import type { AppThunk, Listen, RootState } from '../types/store.types';

/** Holds a subscription, such as to the phone's position, for as long as the state asks for it. */
export const subscribeWhile = (
  listen: Listen,
  isWanted: (state: RootState) => boolean,
  subscribe: AppThunk<Unsubscribe>,
): void => {
  const isOn = (state: RootState): boolean => state.phone.started && isWanted(state);
  listen({
    predicate: (_, state, before) => isOn(state) && !isOn(before),
    effect: async (_, { dispatch, condition }) => {
      const unsubscribe = dispatch(subscribe);
      await condition((_action, state) => !isOn(state)).finally(unsubscribe);
    },
  });
};
