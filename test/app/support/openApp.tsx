/* eslint-env jest */
import { DAY_MS, newSaleSchema } from '@saturhaul/domain';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { App } from '../../../src/App';
import type { MapKit } from '../../../src/device/map';
import { createMemoryDevice, HERE } from '../../memory/device';
import { createMemoryServer } from '../../memory/server';

export { HERE };
export const TODAY = '2027-06-12';
export const NOW = Date.parse(`${TODAY}T09:00:00-05:00`);
export const SHOPPER = 'shopper@example.com';

/** A map of plain views that logs the label of each marker that renders. */
const createMap = (markerRenders: string[]): MapKit => ({
  Surface: function Surface({ onReady, children, layers }) {
    useEffect(() => onReady?.());
    return (
      <View testID="map" aria-valuetext={`${layers.base}${layers.traffic ? ' with traffic' : ''}`}>
        {children}
      </View>
    );
  },
  Marker: ({ label, onPress }) => {
    markerRenders.push(label);
    return <Pressable testID="marker" role="button" aria-label={label} onPress={onPress} />;
  },
  Line: () => null,
  Area: () => null,
  Circle: () => null,
});

interface Options {
  /** Fields over those of a public garage sale that is open here today. */
  sales?: object[];
  account?: 'free' | 'premium';
  /** Runs before the server answers a call, and may hold it up. */
  beforeAnswer?(config): unknown;
}

/** The whole app against the in-memory server. */
export const openApp = async ({ sales = [], account, beforeAnswer }: Options = {}) => {
  const server = createMemoryServer(() => NOW);
  const sellerId = server.accounts.userAt('seller@example.com').id;
  const days = [{ date: TODAY, start: '08:00', end: '16:00' }];
  const saved = sales.map(fields =>
    server.sales.save(
      sellerId,
      newSaleSchema.parse({
        kind: 'garage',
        title: 'Garage sale',
        address: '1 Main St',
        ...HERE,
        days,
        ...fields,
      }),
    ),
  );

  const calls: string[] = [];
  const markerRenders: string[] = [];
  const phone = createMemoryDevice(
    async config => {
      calls.push(`${config.method} ${config.url}`);
      await beforeAnswer?.(config);
      return server.adapter(config);
    },
    { now: () => NOW, map: createMap(markerRenders), SheetTextInput: TextInput },
  );

  render(<App device={phone.device} />);
  await screen.findByTestId('map');
  if (account) {
    server.accounts.setPremium(SHOPPER, account === 'premium' ? NOW + DAY_MS : 0);
    server.accounts.sendMail(SHOPPER);
    await act(async () =>
      phone.openLink(`saturhaul://sign-in?token=${server.accounts.mailTo(SHOPPER).token}`),
    );
    await waitFor(() => expect(calls).toContain('get /me/sales'));
    await screen.findByTestId('map');
  }
  return { ...phone, server, sales: saved, calls, markerRenders };
};

export const press = async (name: string | RegExp, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not returned: it can stay pending until the user signs in.
  await act(async () => {
    fireEvent.press(control);
  });
};
