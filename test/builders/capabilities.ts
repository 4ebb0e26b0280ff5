/** A capabilities document whose root layer contains `rootXml`, and under it the layer `plan` with `layerXml`. */
export function buildCapabilities({
  version = '1.3.0',
  formats = ['image/png', 'image/jpeg'],
  rootXml = '<CRS>EPSG:3857</CRS>',
  layerAttributes = '',
  layerXml = '',
} = {}): string {
  const rootName =
    version === '1.3.0' ? 'WMS_Capabilities' : 'WMT_MS_Capabilities';
  const formatsXml = formats
    .map(format => `<Format>${format}</Format>`)
    .join('');
  return `<${rootName} version="${version}">
    <Service><Title>Geoportal Borowin</Title></Service>
    <Capability>
      <Request><GetMap>${formatsXml}</GetMap></Request>
      <Layer>
        ${rootXml}
        <Layer>
          <Title>Planowanie</Title>
          <Layer ${layerAttributes}><Name>plan</Name><Title>Plan miejscowy</Title>${layerXml}</Layer>
        </Layer>
      </Layer>
    </Capability>
  </${rootName}>`;
}
