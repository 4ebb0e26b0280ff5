import {font} from '@/constants/typography';

/** What the municipality bundle holds and the map style expects. */
export const MAP_ASSETS_URL = 'asset://map';
export const BASE_MAP_MIN_ZOOM = 8;
export const BASE_MAP_MAX_ZOOM = 14;
export const MAP_FONTS = [font.medium, font.semiBold];
