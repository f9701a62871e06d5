import { MAX_PHOTOS, type NewSale, type SaleKind } from '@saturhaul/domain';
import { v5 as nameToUuid } from 'uuid';
import { seededRandom } from '../random';
import { randomTiming, type Timing } from './calendar';
import { THEMES, type Theme } from './themes';

export interface SampleSale extends Pick<NewSale, 'kind' | 'source' | 'title' | 'description'> {
  id: string;
  /** The name in the owner's e-mail address. */
  owner: string;
  theme: Theme;
  timing: Timing;
  photoCount: number;
  hasStreetView: boolean;
  site: 'anywhere' | 'event' | 'sharedHouse';
}

export const sampleId = (name: string): string => nameToUuid(`saturhaul:${name}`, nameToUuid.URL);

export const ORGANIZER = 'block-club';
export const NEIGHBORS = THEMES.map((_, index) => `neighbor-${index + 1}`);
export const BOTH_DAYS: Timing = { offsets: [0, 1], start: '09:00', endHour: 16 };

const OPENINGS = ['Come by for', 'We have', 'Selling', 'Highlights include', 'You’ll find'];
const REMARKS = [
  'Everything is clean, priced and on tables.',
  'Half price in the last hour.',
  'More comes out as we make room.',
  'Reasonable offers welcome.',
  'Smoke-free home.',
  'Bring a bag, and a friend for the heavy things.',
];
const TERMS = [
  'Cash or Zelle. No early birds, please.',
  'Rain or shine. Enter through the alley.',
  'Cash only. Street parking is easy before noon.',
  'Cards accepted. Look for the balloons.',
  'Come through the gangway to the back yard.',
  'Free coffee while it lasts.',
];
/** In the order of THEMES. */
// prettier-ignore
const STALLS = [
  'Baby things', 'Furniture', 'Tools', 'Records', 'Clothes', 'Kitchenware', 'Toys', 'Bikes',
  'Plants', 'Books', 'Antiques', 'Odds and ends',
];
const SIGHTINGS = ['Sign on the corner', 'Flyer at the laundromat', 'From the parish bulletin'];

const random = seededRandom(7);
const inEnglish = new Intl.ListFormat('en-US');

const sample = (theme: Theme, kind: SaleKind, title: string): SampleSale => {
  const goods = inEnglish.format(random.sample(theme.goods, random.whole(4, 6)));
  return {
    id: sampleId(title),
    owner: NEIGHBORS[THEMES.indexOf(theme)],
    theme,
    kind,
    title,
    source: 'listing',
    description: `${random.pick(OPENINGS)} ${goods}. ${random.pick(REMARKS)}\n\n${random.pick(
      TERMS,
    )}`,
    timing: randomTiming(random),
    photoCount: random.whole(2, 7),
    hasStreetView: random.chance(0.25),
    site: 'anywhere',
  };
};

const [nursery, midCentury, workshop, music, closet] = THEMES;
const showpiece = { timing: BOTH_DAYS, photoCount: MAX_PHOTOS, hasStreetView: true };

export const SAMPLE_SALES: SampleSale[] = [
  { ...sample(midCentury, 'moving', 'Whole-house moving sale'), ...showpiece, owner: 'seller' },
  { ...sample(midCentury, 'estate', 'Designer’s estate sale'), ...showpiece },
  { ...sample(music, 'yard', 'Upstairs: records and hi-fi'), ...showpiece, site: 'sharedHouse' },
  {
    ...sample(nursery, 'garage', 'Downstairs: crib and toys'),
    timing: BOTH_DAYS,
    hasStreetView: false,
    site: 'sharedHouse',
  },
  {
    ...sample(workshop, 'garage', 'What’s left in the garage'),
    timing: { ...BOTH_DAYS, offsets: [7] },
    owner: 'seller',
  },
  ...THEMES.flatMap(theme => theme.sales.map(([kind, title]) => sample(theme, kind, title))),
  ...THEMES.map(
    (theme, index): SampleSale => ({
      ...sample(theme, index % 3 ? 'yard' : 'community', `${STALLS[index]} at the block sale`),
      timing: BOTH_DAYS,
      site: 'event',
    }),
  ),
  ...SIGHTINGS.map(
    (sighting): SampleSale => ({
      ...sample(closet, 'yard', `${sighting}: yard sale`),
      source: 'contributed',
      description: 'It only says “lots of good stuff”.',
      photoCount: 0,
      hasStreetView: false,
    }),
  ),
];
