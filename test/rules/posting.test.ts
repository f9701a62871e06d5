import { getAudience } from '@saturhaul/domain';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getPinSuggestion, getValidPin } from '../../src/libs/utils/pin.utils';
import { createDefaultPosting, getChangedFields } from '../../src/libs/utils/posting.utils';
import { START, TODAY, TOMORROW } from '../support/clock';

describe('getAudience', () => {
  const createSale = (date: string, fields = {}, end = '14:00') => ({
    lat: 41.9,
    timeZone: 'America/Chicago',
    days: [{ date, start: '07:00', end }],
    visibility: 'public',
    releaseAt: null,
    ...fields,
  });
  const delayedRelease = { visibility: 'release10am', releaseAt: `${TOMORROW}T10:00:00-05:00` };

  const cases = [
    ['a sale tomorrow', createSale(TOMORROW), { type: 'everyone' }],
    ['a later sale', createSale('2027-06-19'), { type: 'premiumOnly', date: '2027-06-18' }],
    ['a private sale', createSale(TODAY, { visibility: 'private' }), { type: 'private' }],
    ['a sale without a pin', createSale(TODAY, { lat: null }), { type: 'draft' }],
    ['a past sale', createSale('2027-06-11'), { type: 'ended' }],
    [
      'an unreleased sale',
      createSale(TOMORROW, delayedRelease),
      { type: 'unreleased', date: TOMORROW },
    ],
    [
      'a sale that ends before its release',
      createSale(TOMORROW, delayedRelease, '09:30'),
      { type: 'endsBeforeRelease' },
    ],
  ];
  for (const [name, sale, expected] of cases) {
    it(`is ${expected.type} for ${name}`, () => {
      assert.deepEqual(getAudience(sale, START), expected);
    });
  }
});

describe('createDefaultPosting', () => {
  const getDefaultDate = (localTime: string) =>
    createDefaultPosting(new Date(localTime).getTime()).days[0].date;

  it('defaults to the next Saturday', () => {
    assert.equal(getDefaultDate('2027-06-13T09:00'), '2027-06-19');
  });

  it('defaults to today on a Saturday morning', () => {
    assert.equal(getDefaultDate('2027-06-12T09:00'), '2027-06-12');
  });

  it('skips a Saturday whose default hours have ended', () => {
    assert.equal(getDefaultDate('2027-06-12T14:00'), '2027-06-19');
  });
});

describe('getValidPin', () => {
  const pin = { lat: 41.9, lng: -87.7, address: '12 Elm St., Chicago' };

  it('ignores changes of case and punctuation in the address', () => {
    assert.equal(getValidPin({ pin, address: '12 elm st chicago ' }), pin);
  });

  it('returns null for a different address', () => {
    assert.equal(getValidPin({ pin, address: '120 Elm St., Chicago' }), null);
  });
});

describe('getPinSuggestion', () => {
  const previousPin = { lat: 41.9, lng: -87.7 };

  it('suggests the previous pin for an address in the same town', () => {
    const place = { lat: 41.88, lng: -87.63, precision: 'town' };
    const expected = { source: 'previousPin', point: previousPin };
    assert.deepEqual(getPinSuggestion(previousPin, place), expected);
  });

  it('suggests nothing for an address in another town', () => {
    const place = { lat: 43.04, lng: -87.91, precision: 'town' };
    assert.equal(getPinSuggestion(previousPin, place), null);
  });

  it("prefers an earlier sale's pin at the new address", () => {
    const place = { lat: 41.91, lng: -87.7, precision: 'earlierSale' };
    assert.deepEqual(getPinSuggestion(previousPin, place), { source: 'earlierSale', point: place });
  });
});

describe('getChangedFields', () => {
  const before = { title: 'Tools', photoUrls: ['a.jpg'], address: '12 Elm St', lat: 1, lng: 2 };

  it('omits fields that are deeply equal', () => {
    const after = { ...before, title: 'Bikes', photoUrls: ['a.jpg'] };
    assert.deepEqual(getChangedFields(before, after), { title: 'Bikes' });
  });

  it('includes all location fields if one has changed', () => {
    const after = { ...before, lng: 3 };
    assert.deepEqual(getChangedFields(before, after), { address: '12 Elm St', lat: 1, lng: 3 });
  });
});
