import {XMLParser} from 'fast-xml-parser';

import {buildKml} from './kml';

const POINTS = [
  {lat: 52.1, lon: 21, alt: 110.5},
  {lat: 52.1000899, lon: 21.0001234, alt: 111},
];

function parsePlacemark(kml) {
  return new XMLParser().parse(kml).kml.Document.Placemark;
}

it('writes a Document with a named Placemark and one LineString of lon,lat,alt', () => {
  expect(buildKml('Walk', POINTS)).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
  <Document>
    <name>Walk</name>
    <Placemark>
      <name>Walk</name>
      <LineString>
        <tessellate>1</tessellate>
        <coordinates>21.0000000,52.1000000,110.5 21.0001234,52.1000899,111</coordinates>
      </LineString>
    </Placemark>
  </Document>
</kml>
`);
});

it('writes 0 for a missing altitude', () => {
  const kml = buildKml('Walk', [{lat: 52, lon: 20, alt: null}, ...POINTS]);

  expect(kml).toContain('>20.0000000,52.0000000,0 ');
});

it.each(['Łąka & las <2>', '"Rynek" ]]> &amp;', 'Rower 🚲'])(
  'keeps the name %s',
  name => {
    expect(parsePlacemark(buildKml(name, POINTS)).name).toBe(name);
  },
);

it.each([
  ['a control character', 'Las\u0008Miejski'],
  ['half of a surrogate pair', 'Las\ud83dMiejski'],
])('replaces %s with a space', (_description, name) => {
  expect(parsePlacemark(buildKml(name, POINTS)).name).toBe('Las Miejski');
});

it('refuses a single point', () => {
  expect(() => buildKml('Walk', POINTS.slice(1))).toThrow('at least 2');
});
