import type {ServerConfig} from '../config';
import type {Database} from '../database/database';

export interface RouteOptions {
  config: ServerConfig;
  database: Database;
}
