import {hasImageSignature} from './imageSignature';

it.each([
  ['PNG', true, '\x89PNG\r\n\x1a\n\0'],
  ['JPEG', true, '\xff\xd8\xff\xe0'],
  ['XML', false, '<?xml version="1.0"?>'],
  ['an empty body', false, ''],
])('recognises %s as an image: %s', (_name, expected, body) => {
  const bytes = Uint8Array.from(body, character => character.charCodeAt(0));

  expect(hasImageSignature(bytes)).toBe(expected);
});
