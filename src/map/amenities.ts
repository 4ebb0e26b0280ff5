interface Amenity {
  /** A Lucide icon; the sprite holds it as `amenity-<iconName>`. */
  iconName: string;
  color: string;
  /** Values of `subclass` in the OpenMapTiles `poi` layer. */
  subclasses: string[];
}

const CIVIC = '#56699A';
const EDUCATION = '#94692B';
const HEALTH = '#BF4C57';
const CULTURE = '#A2548C';
const RECREATION = '#3D7F52';
const TRANSPORT = '#3A76AB';

export const AMENITIES: Amenity[] = [
  {
    iconName: 'landmark',
    color: CIVIC,
    subclasses: ['townhall', 'public_building', 'courthouse', 'government'],
  },
  {iconName: 'shield', color: CIVIC, subclasses: ['police']},
  {iconName: 'flame', color: CIVIC, subclasses: ['fire_station']},
  {iconName: 'mail', color: CIVIC, subclasses: ['post_office']},
  {iconName: 'church', color: CIVIC, subclasses: ['place_of_worship']},
  {
    iconName: 'graduation-cap',
    color: EDUCATION,
    subclasses: ['school', 'kindergarten', 'college', 'university'],
  },
  {iconName: 'book-open', color: EDUCATION, subclasses: ['library']},
  {
    iconName: 'cross',
    color: HEALTH,
    subclasses: ['hospital', 'clinic', 'doctors'],
  },
  {iconName: 'pill', color: HEALTH, subclasses: ['pharmacy']},
  {
    iconName: 'drama',
    color: CULTURE,
    subclasses: ['theatre', 'cinema', 'arts_centre', 'community_centre'],
  },
  {
    iconName: 'castle',
    color: CULTURE,
    subclasses: ['museum', 'castle', 'monument'],
  },
  {iconName: 'trees', color: RECREATION, subclasses: ['park']},
  {
    iconName: 'volleyball',
    color: RECREATION,
    subclasses: ['stadium', 'sports_centre'],
  },
  {iconName: 'train-front', color: TRANSPORT, subclasses: ['station', 'halt']},
  {iconName: 'bus-front', color: TRANSPORT, subclasses: ['bus_station']},
];
