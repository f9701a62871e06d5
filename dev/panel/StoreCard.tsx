import { useMemo, type ReactElement } from 'react';
import {
  createStoreControls,
  STORE_EVENTS,
  STORE_OUTCOMES,
  type StoreAccountState,
  type StoreOutcome,
} from '../../test/store/storeControls';
import { STORE_PATH } from '../phone/conditions';
import { conditions } from '../phone/state';
import { Actions, capitalized, Card } from './controls';
import { usePolled, useShared } from './hooks';
import { returnToApp } from './phoneWindow';

const inWords = (name: StoreOutcome | StoreAccountState['subscription']): string =>
  capitalized(name.replace(/[A-Z]/, letter => ` ${letter.toLowerCase()}`));

export const StoreCard = (): ReactElement => {
  const { storeAccount } = useShared(conditions);
  const store = useMemo(() => createStoreControls(STORE_PATH, storeAccount), [storeAccount]);
  const [state, setState] = usePolled(store.state);

  return (
    <Card title="App store">
      <label className="setting">
        Next purchase
        <select
          value={state?.nextOutcome ?? 'paid'}
          disabled={!state}
          onChange={event => store.choose(event.target.value as StoreOutcome).then(setState)}
        >
          {STORE_OUTCOMES.map(outcome => (
            <option key={outcome} value={outcome}>
              {inWords(outcome)}
            </option>
          ))}
        </select>
      </label>
      <label className="setting">
        Subscription
        <output>{state && inWords(state.subscription)}</output>
      </label>
      <Actions
        actions={STORE_EVENTS.map(event => ({
          label: capitalized(event),
          disabled: !state?.possibleEvents.includes(event),
          async run() {
            setState(await store.cause(event));
            returnToApp();
          },
        }))}
      />
    </Card>
  );
};
