import type {Theme} from './Theme';
import {FLOOD_HAZARD, NOISE, PROTECTED_NATURE} from './environment';
import {PLOTS, PRECINCTS, UTILITIES, ZONING} from './property';
import {CYCLE_ROUTES, HERITAGE, STREET_LIGHTING} from './town';

/** In catalogue order. A theme's index also determines its port. */
export const THEMES: Theme[] = [
  ZONING,
  PLOTS,
  UTILITIES,
  PRECINCTS,
  FLOOD_HAZARD,
  NOISE,
  PROTECTED_NATURE,
  CYCLE_ROUTES,
  HERITAGE,
  STREET_LIGHTING,
];
