import {
  addDaysTo,
  boundsAround,
  clockTimeIn,
  dateIn,
  endInstant,
  html,
  instantIn,
  isFreeSearchDate,
  keywordMatcher,
  kindColor,
  markerColor,
  matchesKeyword,
  mergeKeywords,
  metersBetween,
  releaseInstant,
  relevantDay,
  snapToGrid,
} from '@saturhaul/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

fc.configureGlobal({ seed: 20270612, numRuns: 300 });

const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map(scaled => scaled / 1e5);
const points = fc.record({ lat: between(-70, 70), lng: between(-170, 170) });
const sale = (title: string, description = '') => ({ title, description });

describe('keywords', () => {
  it('match inside words, whatever the case, accents and apostrophes', () => {
    assert.ok(matchesKeyword(sale('Two CRIBS'), 'crib'));
    assert.ok(matchesKeyword(sale('', 'Café table'), 'cafe'));
    assert.ok(matchesKeyword(sale('Cafe table'), 'CAFÉ'));
    assert.ok(matchesKeyword(sale('Women’s coats'), "women's"));
  });

  it('take % and _ as plain characters, and never span title and description', () => {
    assert.ok(matchesKeyword(sale('50% off'), '50%'));
    assert.ok(!matchesKeyword(sale('crib'), 'c_ib'));
    assert.ok(!matchesKeyword(sale('Baby', 'crib'), 'baby crib'));
  });

  it("give the first in the user's list", () => {
    const match = keywordMatcher([
      { keyword: 'vinyl', color: 1 },
      { keyword: 'crib', color: 2 },
    ]);
    assert.equal(match(sale('Crib', 'and vinyl'))?.color, 1);
    assert.equal(match(sale('Tools')), undefined);
  });

  it('keep what each of two devices added and removed', () => {
    const lists = fc
      .shuffledSubarray([...'abcdef'])
      .map(words => words.map(keyword => ({ keyword, color: 0 })));
    fc.assert(
      fc.property(lists, lists, lists, (base, mine, theirs) => {
        const merged = mergeKeywords(base, mine, theirs).map(entry => entry.keyword);
        const expected = [...'abcdef'].filter(word => {
          const [was, here, there] = [base, mine, theirs].map(list =>
            list.some(entry => entry.keyword === word),
          );
          return was ? here && there : here || there;
        });
        assert.deepEqual(merged.sort(), expected);
      }),
    );
  });
});

it("colors a marker by the user's color, then the keyword's, then the kind's", () => {
  assert.equal(markerColor('garage', 0, 5), 0);
  assert.equal(markerColor('garage', null, 5), 5);
  assert.equal(markerColor('garage', null, undefined), kindColor('garage'));
});

describe('distance', () => {
  it('is about 1,145 km from Chicago to New York', () => {
    assert.equal(
      Math.round(
        metersBetween({ lat: 41.8781, lng: -87.6298 }, { lat: 40.7128, lng: -74.006 }) / 5000,
      ),
      229,
    );
  });

  it('puts every point of a circle inside its box', () => {
    fc.assert(
      fc.property(points, between(-1, 1), between(-2, 2), (center, north, east) => {
        const point = { lat: center.lat + north, lng: center.lng + east };
        const box = boundsAround(center, metersBetween(center, point) + 0.01);
        assert.ok(
          point.lat >= box.south &&
            point.lat <= box.north &&
            point.lng >= box.west &&
            point.lng <= box.east,
        );
      }),
    );
  });

  it('rounds to a fixed point within half the diagonal of a 300 m cell', () => {
    fc.assert(
      fc.property(points, point => {
        const rounded = snapToGrid(point);
        assert.ok(metersBetween(point, rounded) < 213);
        assert.deepEqual(snapToGrid(rounded), rounded);
      }),
    );
  });
});

describe('time', () => {
  const weekend = {
    timeZone: 'America/Los_Angeles',
    days: ['2027-03-13', '2027-03-14'].map(date => ({ date, start: '08:00', end: '14:00' })),
  };

  it("releases and ends a sale in its own zone, across the clocks' change", () => {
    assert.equal(releaseInstant(weekend), Date.parse('2027-03-13T18:00Z'));
    assert.equal(endInstant(weekend), Date.parse('2027-03-14T21:00Z'));
  });

  it('picks the browsed day, else the next open one, else the last', () => {
    const saturdayNight = Date.parse('2027-03-14T03:00Z');
    assert.equal(relevantDay(weekend, '2027-03-13', saturdayNight).date, '2027-03-13');
    assert.equal(relevantDay(weekend, '2027-03-01', 0).date, '2027-03-13');
    assert.equal(relevantDay(weekend, undefined, saturdayNight).date, '2027-03-14');
    assert.equal(relevantDay(weekend, undefined, Infinity).date, '2027-03-14');
  });

  it('frees today and tomorrow only', () => {
    const free = [-1, 0, 1, 2].map(ahead =>
      isFreeSearchDate(addDaysTo('2027-12-31', ahead), '2027-12-31'),
    );
    assert.deepEqual(free, [false, true, true, false]);
  });

  it('reads back the date and time that an instant was made from', () => {
    const zones = fc.constantFrom(
      'America/Chicago',
      'America/St_Johns',
      'Pacific/Honolulu',
      'Pacific/Auckland',
    );
    fc.assert(
      fc.property(
        zones,
        fc.nat(730),
        fc.constantFrom('00:00', '06:30', '23:59'),
        (zone, ahead, time) => {
          const date = addDaysTo('2027-01-01', ahead);
          const instant = instantIn(zone, date, time);
          assert.deepEqual([dateIn(zone, instant), clockTimeIn(zone, instant)], [date, time]);
        },
      ),
    );
  });
});

it("keeps users' text as text in markup", () => {
  fc.assert(
    fc.property(fc.string(), text =>
      assert.match(
        html`<p title="${text}">${[text]}</p>`.markup,
        /^<p title="[^<>"]*">[^<>]*<\/p>$/,
      ),
    ),
  );
});
