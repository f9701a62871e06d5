import type { SaleKind } from '@saturhaul/domain';
import * as furniture from './pictures/furniture';
import * as gear from './pictures/gear';
import * as housewares from './pictures/housewares';
import * as pastimes from './pictures/pastimes';
import type { Wares } from './pictures/scenes';

/** One sort of household. Its titles, goods and pictures agree with each other. */
export interface Theme extends Wares {
  sales: [kind: SaleKind, title: string][];
  goods: string[];
}

const { armchair, bookcase, boxes, chair, clothesRack, crib, dresser } = furniture;
const { floorLamp, mirror, palm, sideTable, sofa } = furniture;
const { bike, grill, guitar, ladder, mower, rockingHorse, speaker, stroller, wagon } = gear;
const { books, boots, clock, dishes, globe, handbag, lamp, mixer, painting } = housewares;
const { plant, pots, sweaters, teapot, vase, wateringCan } = housewares;
const { ball, blocks, camera, drill, paintCans, racket, radio, records } = pastimes;
const { robot, teddy, television, toolbox } = pastimes;

// prettier-ignore
export const THEMES: Theme[] = [
  {
    sales: [
      ['garage', 'Crib, stroller and baby gear'], ['yard', 'The twins outgrew everything'],
      ['moving', 'Nursery clear-out'], ['yard', 'Baby and toddler sale'],
      ['garage', 'Convertible crib and changing table'], ['tag', 'Gently used baby things'],
      ['yard', 'Three moms, one big sale'], ['rummage', 'Preschool fundraiser'],
      ['garage', 'No more babies here'], ['yard', 'Newborn to 3T, most $1'],
    ],
    goods: ['a maple crib with mattress', 'a jogging stroller', 'a high chair', 'board books', 'sleep sacks', 'wooden blocks', 'a rocking horse', 'baby clothes sorted by size'],
    large: [crib, stroller, rockingHorse, dresser], small: [teddy, blocks, sweaters, books, lamp], indoors: true,
  },
  {
    sales: [
      ['estate', 'Mid-century estate sale'], ['moving', 'Teak, walnut and good lamps'],
      ['estate', 'Architect’s home, full contents'], ['tag', 'Vintage furniture tag sale'],
      ['garage', 'Sofa, chairs and side tables'], ['estate', '1960s time capsule'],
      ['moving', 'Downsizing to a condo'], ['tag', 'Stager’s warehouse overflow'],
      ['yard', 'Refinished dressers and chairs'], ['moving', 'Whole living room must go'],
      ['garage', 'Retro furniture and barware'], ['estate', 'Greystone estate, three floors'],
    ],
    goods: ['a walnut credenza', 'a two-seat sofa', 'a pair of lounge chairs', 'ceramic lamps', 'wool rugs', 'a bar cart', 'framed prints', 'a six-drawer dresser'],
    large: [sofa, floorLamp, sideTable, palm, dresser], small: [lamp, vase, clock, radio, painting, television], indoors: true,
  },
  {
    sales: [
      ['garage', 'Retired carpenter’s tools'], ['garage', 'Workshop clean-out'],
      ['estate', 'Machinist’s basement shop'], ['garage', 'Power tools and ladders'],
      ['moving', 'Losing the garage, selling the tools'], ['yard', 'Renovation leftovers'],
      ['garage', 'Dad finally said yes'], ['tag', 'Hand planes, clamps and vises'],
      ['garage', 'Alley sale: tools and hardware'], ['garage', 'Contractor’s surplus'],
      ['yard', 'Mower, snow blower and more'],
    ],
    goods: ['cordless drills', 'a table saw', 'pipe clamps', 'socket sets', 'an 8 ft ladder', 'a shop vac', 'jars of hardware', 'a rolling tool chest'],
    large: [ladder, mower, boxes, sideTable], small: [toolbox, drill, paintCans, radio, boots],
  },
  {
    sales: [
      ['garage', '2,000 records, jazz to punk'], ['yard', 'Vinyl, guitars and amps'],
      ['moving', 'The band is moving out'], ['estate', 'Audiophile’s collection'],
      ['tag', 'Turntables and tube radios'], ['yard', 'Porch sale: records and posters'],
      ['garage', 'DJ clearing the crates'], ['rummage', 'School music room rummage'],
      ['yard', 'Soul and blues 45s'], ['garage', 'Hi-fi and film cameras'],
    ],
    goods: ['crates of vinyl records', 'a serviced turntable', 'an acoustic guitar', 'bookshelf speakers', 'concert posters', 'cassettes', 'a tube radio', 'film cameras'],
    large: [guitar, speaker, armchair, sideTable], small: [records, radio, camera, television, lamp], indoors: true,
  },
  {
    sales: [
      ['yard', 'Vintage clothes and denim'], ['rummage', 'Parish hall rummage sale'],
      ['yard', 'Five closets, one yard'], ['tag', 'Coats, boots and handbags'],
      ['rummage', 'Fill a bag for $5'], ['moving', 'Moving south, winter gear stays'],
      ['garage', 'Costume shop clear-out'], ['yard', 'Roommates’ closet purge'],
      ['rummage', 'Shelter benefit rummage'], ['tag', 'Dresses from the ’50s to the ’90s'],
      ['yard', 'Sidewalk racks, all sizes'], ['estate', 'Seamstress’s estate'],
    ],
    goods: ['wool coats', 'vintage denim', 'leather boots', 'handbags', 'costume jewelry', 'hand-knit sweaters', 'a standing mirror', 'a sewing machine'],
    large: [clothesRack, mirror, boxes, chair], small: [sweaters, handbag, boots, vase, camera],
  },
  {
    sales: [
      ['yard', 'Pyrex, cast iron and cookbooks'], ['moving', 'Chef’s kitchen moving sale'],
      ['garage', 'Café closing: dishes and pans'], ['tag', 'China and glassware'],
      ['yard', 'Two kitchens became one'], ['rummage', 'Church kitchen rummage and bake sale'],
      ['estate', 'Grandma’s kitchen and linens'], ['garage', 'Small appliances, all working'],
      ['yard', 'Wedding gifts we never opened'], ['tag', 'Baker’s pantry sale'],
      ['yard', 'Housewares and tamales'],
    ],
    goods: ['Pyrex bowls', 'cast iron skillets', 'a stand mixer', 'enamel Dutch ovens', 'china for twelve', 'cookbooks', 'an espresso machine', 'table linens'],
    large: [sideTable, chair, dresser, boxes], small: [mixer, pots, dishes, teapot, vase, books],
  },
  {
    sales: [
      ['yard', 'Toys, games and lemonade'], ['garage', 'Lego by the pound'],
      ['yard', 'The kids are running this one'], ['garage', 'Playroom clear-out'],
      ['rummage', 'PTA toy and book rummage'], ['tag', 'Tin robots and model trains'],
      ['yard', 'Multi-family kids’ sale'], ['moving', 'Toys that won’t fit in the truck'],
      ['garage', 'Puzzles, dolls and scooters'], ['yard', 'Off to college, toys stay'],
      ['yard', 'Wagon full of toys'],
    ],
    goods: ['Lego sets', 'a red wagon', 'board games', 'a wooden train set', 'a dollhouse', 'stuffed animals', 'scooters', 'complete puzzles'],
    large: [wagon, rockingHorse, boxes, chair], small: [robot, teddy, blocks, ball, globe, books],
  },
  {
    sales: [
      ['garage', 'Bikes for the whole family'], ['yard', 'Camping and sports gear'],
      ['garage', 'Bike mechanic’s spare parts'], ['moving', 'Bikes, grill and patio set'],
      ['yard', 'Skates, rackets and clubs'], ['rummage', 'Little League gear swap'],
      ['garage', 'Vintage Schwinns'], ['tag', 'Home gym and outdoor gear'],
      ['garage', 'Making room for the car'], ['yard', 'Fishing rods and coolers'],
      ['yard', 'Corner lot sale, lots of bikes'],
    ],
    goods: ['a three-speed bike', 'kids’ bikes', 'a four-person tent', 'tennis rackets', 'golf clubs', 'a kettle grill', 'ice skates', 'free weights'],
    large: [bike, grill, boxes, palm], small: [ball, racket, boots, toolbox, radio],
  },
  {
    sales: [
      ['yard', 'Plants, pots and garden tools'], ['yard', 'Perennial divisions and seedlings'],
      ['moving', 'My houseplants need homes'], ['rummage', 'Garden club rummage'],
      ['garage', 'Shed clean-out'], ['tag', 'Patio furniture and planters'],
      ['yard', 'Backyard jungle sale'], ['yard', 'Terracotta and tomato cages'],
      ['garage', 'Lawn and garden gear'], ['yard', 'Front porch plant sale'],
    ],
    goods: ['monsteras and pothos', 'terracotta pots', 'a push mower', 'hostas', 'watering cans', 'patio chairs', 'grow lights', 'a wheelbarrow'],
    large: [palm, mower, chair, grill, sideTable], small: [plant, wateringCan, vase, boots, plant],
  },
  {
    sales: [
      ['estate', 'Professor’s library'], ['yard', 'Books, maps and prints'],
      ['rummage', 'Friends of the library sale'], ['moving', 'Too many books to move'],
      ['garage', 'Comics and paperbacks'], ['tag', 'Artist’s studio sale'],
      ['yard', 'Every book $1'], ['garage', 'Teacher retiring: classroom books'],
      ['yard', 'Art, frames and oddities'], ['estate', 'Collector’s study'],
    ],
    goods: ['first editions', 'oak bookcases', 'a globe', 'art books', 'boxes of comics', 'original paintings', 'a typewriter', 'a reading chair'],
    large: [bookcase, armchair, floorLamp, sideTable], small: [books, globe, painting, lamp, clock, books], indoors: true,
  },
  {
    sales: [
      ['estate', 'Sixty years in one bungalow'], ['estate', 'Antiques, clocks and silver'],
      ['tag', 'Attic finds'], ['estate', 'Two-flat, basement to attic'],
      ['tag', 'Antique dealer retiring'], ['garage', 'Old things from Busia’s house'],
      ['estate', 'Victorian furniture and quilts'], ['yard', 'Collectibles and curiosities'],
      ['rummage', 'Senior center treasure sale'], ['tag', 'Clocks, lamps and mirrors'],
      ['estate', 'Family estate, priced to sell'],
    ],
    goods: ['mantel clocks', 'a cheval mirror', 'sterling flatware', 'handmade quilts', 'Depression glass', 'a cedar chest', 'oil paintings', 'holiday ornaments'],
    large: [dresser, mirror, chair, armchair, floorLamp], small: [clock, teapot, painting, dishes, lamp, camera, radio], indoors: true,
  },
  {
    sales: [
      ['moving', 'Everything must go'], ['moving', 'Leaving for Denver'],
      ['yard', 'Huge multi-family yard sale'], ['moving', 'Lease is up, make an offer'],
      ['garage', 'A bit of everything'], ['community', 'Courtyard building sale'],
      ['yard', 'First sale in twenty years'], ['moving', 'Going overseas with two suitcases'],
      ['garage', 'Storage unit emptied'], ['yard', 'Venta de garaje, de todo un poco'],
      ['community', 'Condo association sale'], ['garage', 'Basement clear-out'],
    ],
    goods: ['an armchair', 'a desk', 'floor lamps', 'a TV', 'kitchen things', 'storage shelves', 'a window air conditioner', 'a free box at the curb'],
    large: [boxes, armchair, floorLamp, palm, chair, dresser], small: [lamp, television, pots, books, plant, sweaters, painting],
  },
];
