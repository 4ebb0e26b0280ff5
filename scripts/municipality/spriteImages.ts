import {readFileSync} from 'node:fs';

import {color} from '@/constants/color';
import {PIN_PATH, PIN_SIZE} from '@/constants/pin';
import {AMENITIES} from '@/map/amenities';

export interface SpriteImage {
  name: string;
  width: number;
  height: number;
  /** SVG elements that fill `width` × `height`. */
  content: string;
}

/** Lucide icon names by place category. */
const PLACE_ICONS = {
  nature: 'trees',
  food: 'utensils',
  culture: 'drama',
  sport: 'volleyball',
  children: 'baby',
  viewpoint: 'binoculars',
  other: 'star',
};

function drawIcon(
  iconName: string,
  centerX: number,
  centerY: number,
  size: number,
): string {
  const icon = readFileSync(
    `node_modules/lucide-static/icons/${iconName}.svg`,
    'utf8',
  );
  const transform = `translate(${centerX - size / 2} ${centerY - size / 2}) scale(${size / 24})`;
  return `<g color="${color.surface}" transform="${transform}">${icon}</g>`;
}

function drawDisc(
  name: string,
  iconName: string,
  fill: string,
  size: number,
): SpriteImage {
  const center = size / 2;
  const disc = `<circle cx="${center}" cy="${center}" r="${center - 1}" fill="${fill}" stroke="${color.surface}" stroke-width="1.5"/>`;
  return {
    name,
    width: size,
    height: size,
    content: disc + drawIcon(iconName, center, center, size * 0.56),
  };
}

function drawPlaceMarker(category: string, iconName: string): SpriteImage {
  const pin = `<path d="${PIN_PATH}" fill="${color.place}" stroke="${color.surface}" stroke-width="2"/>`;
  return {
    name: `place-${category}`,
    ...PIN_SIZE,
    content: pin + drawIcon(iconName, 18, 18, 17),
  };
}

export function drawSpriteImages(): SpriteImage[] {
  return [
    ...AMENITIES.map(amenity =>
      drawDisc(
        `amenity-${amenity.iconName}`,
        amenity.iconName,
        amenity.color,
        22,
      ),
    ),
    ...Object.entries(PLACE_ICONS).map(([category, iconName]) =>
      drawPlaceMarker(category, iconName),
    ),
    drawDisc('route-start', 'play', color.success, 26),
    drawDisc('route-end', 'flag', color.textPrimary, 26),
  ];
}
