import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { obscenityProblem } from '../../server/src/community/contentFilter';

const ORDINARY = `Hooker dresser; Moby Dick; Dick's Sporting Goods; Dickies; pussy willows; cockpit toy
  flame retardant pajamas; rebuilt tranny; Cummins engine; assorted brass and glassware; bass; cassettes
  bassinet; cocktail shaker; shuttlecocks; analog clock; shiitake logs; Shih Tzu bed; Matsushita radio
  Yamashita lures; Fagor cooker; Fukagawa vase; Fu dogs; Ficks Reed rattan; Wankel engine; Sex Pistols
  Sex and the City; Negro Leagues cards; blue tit print; rapeseed oil; Titleist; summa cum laude; Fackler
  Slutsky; Lubich; Scunthorpe; Van Dyke Rd; Cockburn St; Gaylord; Niger stamps; Pornic plate; who're
  chink in the rim; fagoting stitch; bastard file; Spic and Span; it's hit or miss; 80s hits; $455; $5 hit`;

test('ordinary yard-sale words pass', () => {
  assert.deepEqual(ORDINARY.split(/[;\n]/).filter(obscenityProblem), []);
});

test('prices, sizes and phone numbers pass', () => {
  const figures = fc.string({
    unit: fc.constantFrom(...'0123456789$@#()/.,-+*!x '),
    maxLength: 40,
  });
  fc.assert(
    fc.property(figures, text => obscenityProblem(text) === undefined),
    { seed: 4, numRuns: 2000 },
  );
});

test('obscene words are caught through case, repeats, punctuation and look-alikes', () => {
  const obscene = [
    'FUCK off',
    'fuuuck',
    'f*cking',
    'all sh1t',
    'total shit!',
    '(shit)',
    'a$$hole',
    'bítch',
    'shitty',
    'what bullshit!!',
    'you cunt',
  ];
  assert.deepEqual(obscene.filter(obscenityProblem), obscene);
});

test('the message names the word as it was typed', () => {
  assert.match(obscenityProblem('Tools and other Sh1t, cheap')!, /"Sh1t"/);
});
