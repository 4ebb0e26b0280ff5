<?xml version="1.0" encoding="UTF-8"?>
<gml:FeatureCollection xmlns:gml="http://www.opengis.net/gml/3.2" xmlns:xlink="http://www.w3.org/1999/xlink" xmlns:egb="ewidencjaGruntowIBudynkow:1.0">
  <gml:featureMember>
    <egb:EGB_DzialkaEwidencyjna gml:id="plot-1">
      <egb:koniecWersjaObiekt>2020-05-04T10:00:00</egb:koniecWersjaObiekt>
      <egb:idDzialki>149901_1.0007.1234</egb:idDzialki>
      <egb:geometria>
        <gml:Polygon srsName="urn:ogc:def:crs:EPSG::2178">
          <gml:exterior><gml:LinearRing>
            <gml:posList>5772970 7499550 5772970 7499580 5773000 7499580 5773000 7499550 5772970 7499550</gml:posList>
          </gml:LinearRing></gml:exterior>
        </gml:Polygon>
      </egb:geometria>
      <egb:lokalizacjaDzialki2 xlink:href="urn:pzgik:id:PL.PZGiK.0.EGiB:precinct-7"/>
    </egb:EGB_DzialkaEwidencyjna>
  </gml:featureMember>
  <gml:featureMember>
    <egb:EGB_DzialkaEwidencyjna gml:id="plot-2">
      <egb:idDzialki>149901_1.0007.1234/5</egb:idDzialki>
      <egb:geometria>
        <gml:Polygon srsName="urn:ogc:def:crs:EPSG::2178">
          <gml:exterior><gml:LinearRing>
            <gml:posList>5772970 7499550 5772970 7499580 5773000 7499580 5773000 7499550 5772970 7499550</gml:posList>
          </gml:LinearRing></gml:exterior>
        </gml:Polygon>
      </egb:geometria>
      <egb:lokalizacjaDzialki2 xlink:href="urn:pzgik:id:PL.PZGiK.0.EGiB:precinct-7"/>
    </egb:EGB_DzialkaEwidencyjna>
  </gml:featureMember>
  <gml:featureMember>
    <egb:EGB_ObrebEwidencyjny gml:id="precinct-7-version-1">
      <egb:lokalnyId>precinct-7</egb:lokalnyId>
      <egb:nazwaWlasna>Zarzecze</egb:nazwaWlasna>
    </egb:EGB_ObrebEwidencyjny>
  </gml:featureMember>
</gml:FeatureCollection>
