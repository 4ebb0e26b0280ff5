import {parseCoordinate} from './parseCoordinate';

it.each([
  ['an integer', '52', 52],
  ['a decimal point', '52.1', 52.1],
  ['a decimal comma', '52,1', 52.1],
  ['a trailing separator', '52,', 52],
  ['surrounding spaces', '  52.1 ', 52.1],
  ['grouping spaces', '472 314,64', 472_314.64],
  ['a no-break space', '472\u00a0314.64', 472_314.64],
  ['a narrow no-break space', '472\u202f314', 472_314],
  ['a grouped fraction', '52,123 456 7', 52.1234567],
  ['a hyphen as the minus sign', '-33.9', -33.9],
  ['a typographic minus sign', '−33.9', -33.9],
  ['an en dash as the minus sign', '–33.9', -33.9],
  ['a plus sign', '+21', 21],
  ['a degree sign', '52.1°', 52.1],
  ['metres', '472314 m', 472_314],
  ['a southern latitude', '33.9° S', -33.9],
  ['a western longitude', 'w70.6', -70.6],
  ['an axis name', 'X: 472314.64', 472_314.64],
  ['degrees and minutes', "52°7,5'", 52.125],
  ['degrees, minutes and seconds', '52°07\'30.0"N', 52.125],
  ['typographic minutes and seconds', '52° 7′ 30″', 52.125],
])('reads %s', (_notation, text, expected) => {
  expect(parseCoordinate(text).value).toBeCloseTo(expected, 9);
});

it.each([
  '',
  '-',
  'abc',
  '52.1.2',
  '52,1,2',
  '5 2',
  '47 2314',
  '--5',
  '1e3',
  '0x1F',
  'Infinity',
  "52°61'",
  'N52E',
])('rejects "%s"', text => {
  expect(parseCoordinate(text)).toBeNull();
});
