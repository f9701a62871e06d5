import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HERE, openApp, press, SHOPPER, TODAY } from './support/openApp';

const markerLabels = () =>
  screen.queryAllByTestId('marker').map(marker => marker.props.accessibilityLabel);
const nearby = (step: number) => ({ lat: HERE.lat + step * 0.004 });

/** A dense grid, with one sale that stands clear of it. */
const crowd = (count: number) => [
  { title: 'Loner', lat: HERE.lat + 0.012 },
  ...Array.from({ length: count - 1 }, (_, index) => ({
    title: `Sale ${index}`,
    lat: HERE.lat - Math.floor(index / 50) * 0.0004,
    lng: HERE.lng + ((index % 50) - 25) * 0.0008,
  })),
];

test('with 2,000 results at most 150 markers are mounted, and a star re-renders only its own', async () => {
  const app = await openApp({ sales: crowd(2000), account: 'free' });
  await press(/^Loner, /);
  expect(markerLabels().length).toBeGreaterThan(10);
  expect(markerLabels().length).toBeLessThanOrEqual(150);

  app.markerRenders.length = 0;
  await press('Star Loner');
  await waitFor(() => expect(app.calls).toContain(`put /marks/${app.sales[0].id}`));
  expect(app.markerRenders).toEqual(['Stop 1: Loner, Garage sale, Blue marker']);
});

test('a capped result says so', async () => {
  await openApp({ sales: crowd(2001) });
  expect(await screen.findByText(/Showing the nearest 2,000 sales/)).toBeOnTheScreen();
});

test('switching layers keeps the card, fetches nothing and re-renders no marker', async () => {
  const app = await openApp({ sales: crowd(200), account: 'premium' });
  await press(/^Loner, /);
  app.markerRenders.length = 0;
  app.calls.length = 0;

  await press('Map layers');
  await press('Night', 'radio');
  await press('Satellite', 'radio');
  await press('Traffic', 'switch');
  await press('Close');

  expect(screen.getByTestId('map')).toHaveAccessibilityValue({ text: 'satellite with traffic' });
  expect(screen.getByRole('button', { name: 'Star Loner' })).toBeOnTheScreen();
  expect(app.markerRenders).toEqual([]);
  expect(app.calls).toEqual([]);
});

test('a slow earlier search never replaces a later one', async () => {
  let answerSlowSearch;
  await openApp({
    sales: [
      { title: 'Today only' },
      { title: 'Tomorrow only', days: [{ date: '2027-06-13', start: '08:00', end: '12:00' }] },
    ],
    beforeAnswer: ({ params }) =>
      params?.date === TODAY && new Promise(resolve => (answerSlowSearch = resolve)),
  });
  await press('Day: Today');
  await press('Tomorrow', 'radio');
  await screen.findByRole('button', { name: /^Tomorrow only/ });

  await act(async () => {
    answerSlowSearch();
    await new Promise(resolve => setTimeout(resolve, 200));
  });
  expect(markerLabels()).toEqual(['Tomorrow only, Garage sale, Blue marker']);
});

test("a guest's star lands after signing in with the typed code", async () => {
  const app = await openApp({ sales: [{ title: 'Records' }] });
  await press(/^Records, /);
  await press('Star Records');

  fireEvent.changeText(await screen.findByLabelText('E-mail address'), ' Shopper@Example.com ');
  await press('Send sign-in link');
  fireEvent.changeText(
    await screen.findByLabelText('Sign-in code'),
    app.server.accounts.mailTo(SHOPPER).code,
  );
  await press('Continue');

  expect(await screen.findByRole('button', { name: /^Stop 1: Records/ })).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.calls.filter(call => call.startsWith('put /marks'))).toHaveLength(1),
  );
});

test('the list sorts by distance or start time', async () => {
  const opening = (start: string) => ({ days: [{ date: TODAY, start, end: '16:00' }] });
  await openApp({
    sales: [
      { title: 'Far and early', ...nearby(3), ...opening('06:30') },
      { title: 'Near and late', ...nearby(1), ...opening('10:00') },
    ],
  });
  const titles = () => screen.getAllByText(/ and (early|late)$/).map(title => title.props.children);
  await press('List');
  await waitFor(() => expect(titles()).toEqual(['Near and late', 'Far and early']));
  expect(screen.getByText('6:30 AM')).toBeOnTheScreen();
  expect(screen.getByText('0.3 mi · Garage sale')).toBeOnTheScreen();

  await press('Start time', 'radio');
  expect(titles()).toEqual(['Far and early', 'Near and late']);
});
