import {parseFeatureInfo} from './parseFeatureInfo';

const JSON_FORMAT = 'application/json';
const GML_FORMAT = 'application/vnd.ogc.gml';
const HTML_FORMAT = 'text/html';

const OAK = [
  {name: 'nazwa', value: 'Dąb & syn'},
  {name: 'rok', value: '1978'},
];
const OAK_TABLE =
  '<table><tr><th>nazwa<td>Dąb &amp; syn<tr><th>rok<td>1978</table>';
const EXCEPTION =
  '<ServiceExceptionReport><ServiceException code="LayerNotDefined"> No such layer </ServiceException></ServiceExceptionReport>';

describe('JSON', () => {
  it('reads the properties of a feature', () => {
    const body =
      '{"features": [{"properties": {"nazwa": "Dąb & syn", "rok": 1978}}]}';

    expect(parseFeatureInfo(body, JSON_FORMAT)).toEqual([OAK]);
  });

  it.each([
    [0, '0'],
    [false, 'false'],
    [null, ''],
    [['a', 'b'], 'a, b'],
    [{nested: 1}, ''],
  ])('reads the value %j as "%s"', (input, value) => {
    const body = JSON.stringify({features: [{properties: {a: input}}]});

    expect(parseFeatureInfo(body, JSON_FORMAT)).toEqual([[{name: 'a', value}]]);
  });
});

describe('XML', () => {
  it.each([
    [
      'MapServer',
      `<msGMLOutput><trees_layer><gml:name>Drzewa</gml:name><trees_feature>
        <gml:boundedBy><gml:Box><gml:coordinates>1,2 3,4</gml:coordinates></gml:Box></gml:boundedBy>
        <nazwa>Dąb &amp; syn</nazwa><rok>1978</rok>
      </trees_feature></trees_layer></msGMLOutput>`,
    ],
    [
      'GeoServer',
      `<wfs:FeatureCollection><gml:featureMember><g:trees fid="trees.1">
        <g:geom><gml:Point><gml:pos>1 2</gml:pos></gml:Point></g:geom>
        <g:nazwa><![CDATA[Dąb & syn]]></g:nazwa><g:rok>1978</g:rok>
      </g:trees></gml:featureMember></wfs:FeatureCollection>`,
    ],
    [
      'GeoMedia',
      `<FeatureCollection><gml:featureMember><Layer Name="trees">
        <Attribute Name="nazwa">Dąb &amp; syn</Attribute><Attribute Name="rok">1978</Attribute>
      </Layer></gml:featureMember></FeatureCollection>`,
    ],
    [
      'QGIS Server',
      `<GetFeatureInfoResponse><Layer name="bushes"/><Layer name="trees"><Feature id="1">
        <Attribute name="nazwa" value="Dąb &amp; syn"/><Attribute name="rok" value="1978"/>
      </Feature></Layer></GetFeatureInfoResponse>`,
    ],
    [
      'ArcGIS',
      '<FeatureInfoResponse><FIELDS nazwa="Dąb &amp; syn" rok="1978"/></FeatureInfoResponse>',
    ],
  ])('reads the structure of %s', (_server, body) => {
    expect(parseFeatureInfo(body, GML_FORMAT)).toEqual([OAK]);
  });

  it('does not expand an entity of the DTD', () => {
    const body = '<!DOCTYPE a [<!ENTITY b "expanded">]><a><c>&b;</c></a>';

    expect(parseFeatureInfo(body, GML_FORMAT)).toEqual([
      [{name: 'c', value: '&b;'}],
    ]);
  });
});

describe('HTML', () => {
  it.each([
    ['a header column', OAK_TABLE],
    [
      'a header row',
      '<table><thead><tr><th>nazwa<th>rok</thead><tbody><tr><td>Dąb &amp; syn<td>1978</table>',
    ],
    [
      'labels in plain cells',
      '<TABLE><TR><TD><B>nazwa:</B><TD>Dąb &amp; syn<TR><TD>rok :<TD>1978</TABLE>',
    ],
    [
      'a title row',
      OAK_TABLE.replace('<tr>', '<tr><th colspan="2">Drzewa<tr>'),
    ],
    [
      'a header row above a header column',
      OAK_TABLE.replace('<tr>', '<tr><th>Pole<th>Wartość<tr>'),
    ],
    [
      'line breaks and a script',
      OAK_TABLE.replace(
        'Dąb &amp; syn',
        'Dąb<br>&amp;&nbsp;syn<script>run()</script>',
      ),
    ],
    [
      'a layout table around it',
      `<table><tr><td>${OAK_TABLE}</td></tr></table>`,
    ],
    [
      'the exception of another service after it',
      `${OAK_TABLE}<hr/>${EXCEPTION}`,
    ],
  ])('reads a table with %s', (_layout, body) => {
    expect(parseFeatureInfo(body, HTML_FORMAT)).toEqual([
      expect.arrayContaining(OAK),
    ]);
  });

  it('reads each row under a header row as a feature', () => {
    const body = '<table><tr><th>rok<tr><td>1978<tr><td>2004</table>';

    expect(parseFeatureInfo(body, HTML_FORMAT)).toEqual([
      [{name: 'rok', value: '1978'}],
      [{name: 'rok', value: '2004'}],
    ]);
  });
});

it.each([
  [JSON_FORMAT, ''],
  [JSON_FORMAT, '{"features": []}'],
  [GML_FORMAT, '<?xml version="1.0"?><msGMLOutput>\n</msGMLOutput>'],
  [HTML_FORMAT, '<html><body>Brak wyników<table></table></body></html>'],
])('finds no feature in the %s response %j', (format, body) => {
  expect(parseFeatureInfo(body, format)).toEqual([]);
});

it.each([JSON_FORMAT, GML_FORMAT, HTML_FORMAT])(
  'throws a service exception that comes in place of %s',
  format => {
    expect(() => parseFeatureInfo(EXCEPTION, format)).toThrow(
      'Service exception: LayerNotDefined: No such layer',
    );
  },
);

it.each([
  [JSON_FORMAT, '{"features": [', /JSON/],
  [JSON_FORMAT, '{"error": "denied"}', /not a GeoJSON/],
  [GML_FORMAT, 'Bad Gateway', /not GML or XML/],
  [GML_FORMAT, '<html><h1>Sign in to Wi-Fi</h1></html>', /not GML or XML/],
])('rejects the %s response %j', (format, body, expectedMessage) => {
  expect(() => parseFeatureInfo(body, format)).toThrow(expectedMessage);
});
