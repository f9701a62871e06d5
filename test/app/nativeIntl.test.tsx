// Reduces Node's Intl to the subset that Hermes implements, so that the polyfills install.
const NodeDateTimeFormat = Intl.DateTimeFormat;
const TIME_ZONES = [...Intl.supportedValuesOf('timeZone'), 'UTC', 'Etc/GMT+6'];
let deviceTimeZone = 'America/Indiana/Knox';

Intl.DateTimeFormat = function HermesDateTimeFormat(locale, options) {
  return new NodeDateTimeFormat(locale, { timeZone: deviceTimeZone, ...options });
};
Intl.DateTimeFormat.prototype.resolvedOptions = NodeDateTimeFormat.prototype.resolvedOptions;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.NumberFormat.prototype.formatToParts;

require('../../src/device/native/intl');
const { clockTimeIn, dateIn, instantIn } = require('@saturhaul/domain');

/** The `sv` locale formats as `yyyy-MM-dd HH:mm`. */
const formatWithNode = (timeZone, instant) =>
  new NodeDateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }).format(
    instant,
  );

test('the DateTimeFormat polyfill is installed', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each(['America/Indiana/Knox', 'Pacific/Honolulu'])(
  'the default time zone follows the device to %s',
  timeZone => {
    deviceTimeZone = timeZone;
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  },
);

describe.each(['2024-01-13T15:00:00Z', '2024-07-13T15:00:00Z'])('at %s', timestamp => {
  const instant = Date.parse(timestamp);

  test('the local date and time match Node in every time zone', () => {
    const mismatchedZones = TIME_ZONES.filter(
      zone =>
        `${dateIn(zone, instant)} ${clockTimeIn(zone, instant)}` !== formatWithNode(zone, instant),
    );
    expect(mismatchedZones).toEqual([]);
  });

  test('the local date and time convert back to the instant in every time zone', () => {
    const mismatchedZones = TIME_ZONES.filter(zone => {
      const [date, time] = formatWithNode(zone, instant).split(' ');
      return instantIn(zone, date, time) !== instant;
    });
    expect(mismatchedZones).toEqual([]);
  });
});

test('daylight saving time still applies in 2040', () => {
  expect(clockTimeIn('America/Chicago', Date.parse('2040-07-14T15:00:00Z'))).toBe('10:00');
});

test('English plural rules are available', () => {
  const rules = new Intl.PluralRules('en');
  expect([0, 1, 2].map(count => rules.select(count))).toEqual(['other', 'one', 'other']);
});
