import {common} from './common';
import {coordinates} from './coordinates';
import {identify} from './identify';
import {layers} from './layers';
import {location} from './location';
import {map} from './map';
import {measure} from './measure';
import {places} from './places';
import {point} from './point';
import {reports} from './reports';
import {routes} from './routes';
import {search} from './search';
import {settings} from './settings';

export const pl = {
  common,
  coordinates,
  identify,
  layers,
  location,
  map,
  measure,
  places,
  point,
  reports,
  routes,
  search,
  settings,
};
