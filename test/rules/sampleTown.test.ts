import { addDaysTo, dateIn, instantIn, saleDaysSchema } from '@saturhaul/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOWN_TIME_ZONE } from '../../dev/phone/conditions';
import { daysOf } from '../../dev/town/calendar';
import { SAMPLE_SALES } from '../../dev/town/sales';

test('the sample town has plenty of sales left today and tomorrow, at any hour', () => {
  const moments = [fc.nat(730), fc.nat(23), fc.constantFrom('00', '30', '58')] as const;
  fc.assert(
    fc.property(...moments, (day, hour, minute) => {
      const now = instantIn(TOWN_TIME_ZONE, addDaysTo('2027-01-01', day), `${hour}:${minute}`);
      const today = dateIn(TOWN_TIME_ZONE, now);
      const daysLeft = SAMPLE_SALES.flatMap(({ timing }) =>
        saleDaysSchema.parse(daysOf(timing, now)),
      ).filter(({ date, end }) => instantIn(TOWN_TIME_ZONE, date, end) > now);

      for (const date of [today, addDaysTo(today, 1)]) {
        assert.ok(daysLeft.filter(open => open.date === date).length >= 90);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
