import {color} from '@/constants/color';
import {PIN_PATH} from '@/constants/pin';

export interface LogoStyle {
  /** The logo's height as a fraction of the image. */
  scale: number;
  /** Of the blue background, in percent of the image. Without it the background is transparent. */
  cornerRadius?: number;
}

const PIN_TRANSFORM = 'translate(-27 -53) scale(1.5)';

/**
 * A pin on two stacked map layers, 100 units high and centred on the origin. It is drawn as a mask, so that
 * the gaps are transparent in the monochrome and notification icons.
 */
const LOGO_MASK = `
  <g stroke="white" stroke-linejoin="round" stroke-linecap="round">
    <path d="M-43 27 0 47 43 27" fill="none" stroke-width="6" opacity="0.5"/>
    <path d="M0 -8 43 12 0 32 -43 12Z" fill="white" stroke-width="6" opacity="0.7"/>
  </g>
  <g transform="${PIN_TRANSFORM}">
    <path d="${PIN_PATH}" stroke="black" stroke-width="5" stroke-linejoin="round"/>
    <path d="${PIN_PATH}" fill="white"/>
    <circle cx="18" cy="18" r="6"/>
  </g>`;

export function drawLogo(
  {scale, cornerRadius}: LogoStyle,
  sizePx: number,
): string {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${color.brand}"/>`;

  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">
      <mask id="logo"><g transform="translate(50 50) scale(${scale})">${LOGO_MASK}</g></mask>
      ${background}
      <rect width="100" height="100" fill="${color.surface}" mask="url(#logo)"/>
    </svg>`;
}
