import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseAddress } from '../../server/src/geocoding/address';
import { addressKey } from '../../server/src/geocoding/addressKey';

const SEEDED = { seed: 2140, numRuns: 1000 };

/** Picks one of the things, and one way to write it. */
const spelled = (things: Record<string, string[]>) =>
  fc.constantFrom(
    ...Object.entries(things).flatMap(([key, texts]) => texts.map(text => ({ key, text }))),
  );

test('every spelling of an address reads as the same parts', () => {
  const parts = fc.record({
    number: spelled({ 2140: ['2140'], '12b': ['12B', '12-b'], '7 1/2': ['7 1/2', '7½', '7-1/2'] }),
    prefix: spelled({ '': [''], n: ['N', 'N.', 'North'], sw: ['SW', 'S.W.', 'Southwest'] }),
    name: spelled({
      alder: ['Alder'],
      5: ['5th', 'Fifth'],
      lakeshore: ['Lake Shore', 'Lakeshore'],
      stmarys: ['St. Mary’s', 'Saint Marys'],
      park: ['Park'],
    }),
    type: spelled({ st: ['St', 'St.', 'Street'], ave: ['Av', 'Avenue'], ct: ['Ct', 'Court'] }),
    unit: spelled({ '': [''], '2b': [' Apt 2B', ', Unit 2-B', ' #2b'] }),
    place: spelled({
      'oakpark IL': ['Oak Park, IL', 'Oak Park Illinois'],
      'omaha NE': ['Omaha, NE', 'Omaha NE'],
      'ftmyers FL': ['Fort Myers FL', 'Ft. Myers, Florida'],
    }),
    postcode: spelled({ '': [''], 60302: ['60302', '60302-1234', '60302, USA'] }),
    comma: fc.constantFrom(', ', ' ', '\n'),
    capitals: fc.boolean(),
  });
  fc.assert(
    fc.property(parts, ({ number, prefix, name, type, unit, place, postcode, comma, capitals }) => {
      const text = `${number.text} ${prefix.text} ${name.text} ${type.text}${unit.text}${comma}${place.text} ${postcode.text}`;
      const [town, region] = place.key.split(' ');
      assert.deepEqual(
        parseAddress(capitals ? text.toUpperCase() : text),
        {
          number: number.key,
          prefix: prefix.key,
          name: name.key,
          type: type.key,
          suffix: '',
          unit: unit.key,
          town,
          region,
          postcode: postcode.key,
        },
        text,
      );
    }),
    SEEDED,
  );
});

test('houses that only look alike have different keys', () => {
  const keys = [
    '12 E St',
    '12 East St',
    '12 Brook St',
    '12 Brooks St',
    '12 Brook Ct',
    '12 N Brook St',
    '12 Brook St NE',
    '12A Brook St',
    '12 1/2 Brook St',
  ].map(addressKey);
  assert.equal(new Set(keys).size, keys.length);
  assert.equal(addressKey('Palmer Square Park, Chicago, IL'), null);
});

test('any text can be read, and only a number in it makes a house', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 60 }),
      text => addressKey(text) === null || /\d/.test(text.normalize('NFKC')),
    ),
    SEEDED,
  );
});

test('a unit needs no designator after a street type', () => {
  assert.deepEqual(
    parseAddress('2140 N Alder St 2B, Chicago, IL'),
    parseAddress('2140 N Alder St Apt 2B, Chicago, IL'),
  );
});

test('a traditional state abbreviation equals the two-letter code', () => {
  assert.deepEqual(
    parseAddress('12 Elm St, Chicago, Ill.'),
    parseAddress('12 Elm St, Chicago, IL'),
  );
});

test('a grid number is a house number', () => {
  assert.equal(addressKey('N64W23760 Main St, Sussex, WI'), 'n64w23760 main st');
  assert.equal(addressKey('2S540 Park Blvd, Glen Ellyn, IL'), '2s540 park blvd');
});
