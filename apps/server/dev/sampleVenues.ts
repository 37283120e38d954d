import type { GlutenFreeStatus } from '@platesift/domain/records';
import { formatISO, subMonths } from 'date-fns';
import { deburr, kebabCase } from 'es-toolkit';
import type { Database } from '../src/database/connection';
import type { OsmTags } from '../src/features/venues/import/tags';
import { mapElementToVenue } from '../src/features/venues/import/venueMapper';
import { saveVenues, type StoredVenue } from '../src/features/venues/venueRepository';

const OPENING_HOURS = {
  daytime: 'Mo-Fr 07:30-18:00; Sa 08:30-18:00; Su 09:00-16:00',
  weekdays: 'Mo-Fr 07:00-16:00; PH off',
  allDay: 'Mo-Su 11:30-22:00',
  split: 'Tu-Sa 12:00-15:00,17:30-22:30; Su 12:00-17:00',
  late: 'Su-Th 12:00-23:00; Fr,Sa 12:00-01:00',
  always: '24/7',
  seasonal: 'Apr-Oct 09:00-18:00; Nov-Mar 10:00-16:00',
  unknown: undefined,
};

type SampleVenue = [
  name: string,
  kind: string,
  glutenFreeStatus: GlutenFreeStatus,
  lat: number,
  lon: number,
  streetAddress: string,
  hours: keyof typeof OPENING_HOURS,
];

/** All names and streets are fictional. */
const SAMPLE_VENUES_BY_CITY: Record<string, SampleVenue[]> = {
  London: [
    ['Green Loaf', 'bakery', 'only', 51.5122, -0.1281, '4 Millet Yard', 'daytime'],
    ['The Buckwheat Table', 'restaurant', 'only', 51.5138, -0.1338, '21 Larkspur Street', 'split'],
    ['Juniper & Rye', 'restaurant', 'no', 51.5109, -0.1322, '8 Tallow Court', 'allDay'],
    ['Little Teff Kitchen', 'restaurant', 'yes', 51.5164, -0.1262, '57 Cobbler’s Row', 'allDay'],
    ['Copper Kettle Corner', 'cafe', 'yes', 51.5091, -0.1259, '2 Lantern Lane', 'daytime'],
    ['Casa Maíz', 'restaurant', 'yes', 51.5147, -0.1391, '33 Orchard Mews', 'late'],
    ['The Wandering Wren', 'pub', 'limited', 51.5078, -0.1335, '16 Fiddler’s Passage', 'late'],
    ['Almond & Ash', 'bakery', 'yes', 51.5191, -0.1354, '90 Tilery Street', 'daytime'],
    ['Saffron Steps', 'restaurant', 'yes', 51.5118, -0.1189, '12 Wherry Street', 'split'],
    ['Night Owl Diner', 'fast_food', 'unknown', 51.5104, -0.1293, '1 Playhouse Square', 'always'],
    ['Fennel House', 'restaurant', 'unknown', 51.5131, -0.1304, '44 Larkspur Street', 'split'],
    ['Paper Moon Coffee', 'cafe', 'unknown', 51.5087, -0.1291, '7 Gallery Walk', 'weekdays'],
    ['Gelateria Nuvola', 'ice_cream', 'yes', 51.5127, -0.1236, '19 Flower Arcade', 'allDay'],
    ['The Crumb Society', 'bakery', 'no', 51.5153, -0.1316, '26 Bellfounder Street', 'daytime'],
    ['Tamarind Lantern', 'restaurant', 'limited', 51.5113, -0.1349, '5 Drum Alley', 'allDay'],
    ['Riverside Rice Bar', 'fast_food', 'yes', 51.5058, -0.1168, '3 Bargehouse Walk', 'allDay'],
    ['Pelican Park Kiosk', 'cafe', 'unknown', 51.5031, -0.1329, 'Lakeside Path', 'seasonal'],
    ['The Tin Whistle Arms', 'pub', 'unknown', 51.5171, -0.1207, '71 Scrivener Street', 'late'],
    ['Nonna Lidia’s', 'restaurant', 'yes', 51.5183, -0.1428, '14 Upholder Place', 'split'],
    ['Batter & Brine', 'fast_food', 'limited', 51.5012, -0.1135, '62 Eel Market', 'allDay'],
    ['Thistle Tea Rooms', 'cafe', 'limited', 51.5069, -0.1392, '9 Glover’s Arcade', 'daytime'],
    ['Morning Ledger', 'cafe', 'unknown', 51.5142, -0.1121, '38 Inkwell Lane', 'weekdays'],
    ['Dosa Junction', 'restaurant', 'yes', 51.5248, -0.1341, '105 Signal Street', 'allDay'],
    ['Blue Heron Noodles', 'restaurant', 'unknown', 51.5116, -0.1311, '23 Drum Alley', 'unknown'],
    ['The Velvet Fig', 'bar', 'unknown', 51.5136, -0.1362, '11 Orchard Mews', 'late'],
    ['Pâtisserie Odile', 'bakery', 'unknown', 51.5102, -0.1441, '6 Milliner Street', 'daytime'],
    ['Sorghum Social', 'cafe', 'only', 51.5221, -0.1098, '48 Watchmaker Road', 'daytime'],
    [
      'Harbour Light Grill',
      'restaurant',
      'unknown',
      51.4978,
      -0.1352,
      '80 Almonry Road',
      'unknown',
    ],
    ['Arepa Arcade', 'fast_food', 'only', 51.5049, -0.0912, '15 Hop Exchange Yard', 'weekdays'],
    ['Canalside Crêpes', 'cafe', 'yes', 51.5408, -0.1449, '2 Towpath Wharf', 'daytime'],
  ],
  München: [
    ['Backstube Hirsekorn', 'bakery', 'only', 48.1391, 11.5722, '7 Hirsegasse', 'daytime'],
    [
      'Wirtshaus zum Silberreiher',
      'restaurant',
      'limited',
      48.1352,
      11.5791,
      '18 Flößergasse',
      'allDay',
    ],
    ['Café Föhnwolke', 'cafe', 'unknown', 48.1412, 11.5784, '3 Wolkenweg', 'daytime'],
  ],
  Paris: [
    ['Le Sarrasin Bleu', 'restaurant', 'yes', 48.8551, 2.3523, '9 rue du Sarrasin', 'split'],
    ['Fournil des Châtaignes', 'bakery', 'only', 48.8508, 2.3452, '24 rue des Bogues', 'daytime'],
    ['Café des Lucioles', 'cafe', 'unknown', 48.8562, 2.3441, '5 passage des Lucioles', 'allDay'],
  ],
};

/** Some venues lack each detail, as real ones do. Ofcom reserves 020 7946 0xxx for fiction. */
function createOptionalTags(name: string, id: number, nowMs: number): OsmTags {
  const checkDate = formatISO(subMonths(nowMs, id), { representation: 'date' });
  return {
    phone: id % 4 === 0 ? undefined : `+44 20 7946 0${100 + id}`,
    website: id % 6 === 0 ? undefined : `https://${kebabCase(deburr(name))}.example.com`,
    'check_date:diet:gluten_free': id < 8 ? checkDate : undefined,
  };
}

function createVenue(sample: SampleVenue, city: string, id: number, nowMs: number): StoredVenue {
  const [name, kind, glutenFreeStatus, lat, lon, streetAddress, hours] = sample;
  const tags: OsmTags = {
    name,
    [kind === 'bakery' ? 'shop' : 'amenity']: kind,
    'diet:gluten_free': glutenFreeStatus,
    'addr:full': `${streetAddress}, ${city}`,
    opening_hours: OPENING_HOURS[hours],
    ...createOptionalTags(name, id, nowMs),
  };
  const venue = mapElementToVenue({ type: 'feature', id, lat, lon, tags }, nowMs);
  if (typeof venue === 'string') throw new Error(`Sample venue "${name}" is invalid: ${venue}`);
  return venue;
}

/** Adds the sample venues to the region "sample". A repeated call overwrites them. */
export async function seedSampleVenues(database: Database, nowMs: number): Promise<void> {
  const venues = Object.entries(SAMPLE_VENUES_BY_CITY)
    .flatMap(([city, samples]) => samples.map((sample) => ({ city, sample })))
    .map(({ city, sample }, index) => createVenue(sample, city, index + 1, nowMs));
  await saveVenues(database, 'sample', venues);
}
