<?xml version="1.0" encoding="UTF-8"?>
<gml:FeatureCollection xmlns:gml="http://www.opengis.net/gml/3.2" xmlns:xlink="http://www.w3.org/1999/xlink" xmlns:prgad="https://geoportal.gov.pl/schemas/prgad/1.0">
  <gml:featureMember>
    <prgad:AD_PunktAdresowy gml:id="address-1">
      <prgad:numerPorzadkowy>19</prgad:numerPorzadkowy>
      <prgad:georeferencja>
        <gml:Point srsName="EPSG:2180"><gml:pos>636537.486 471261.989</gml:pos></gml:Point>
      </prgad:georeferencja>
      <prgad:miejscowosc xlink:href="#locality-1"/>
      <prgad:ulica2 xlink:href="#street-1"/>
    </prgad:AD_PunktAdresowy>
  </gml:featureMember>
  <gml:featureMember>
    <prgad:AD_UlicaPlac gml:id="street-1">
      <prgad:nazwaPelna>Makowa</prgad:nazwaPelna>
    </prgad:AD_UlicaPlac>
  </gml:featureMember>
  <gml:featureMember>
    <prgad:AD_Miejscowosc gml:id="locality-1">
      <prgad:nazwa>Borowin</prgad:nazwa>
    </prgad:AD_Miejscowosc>
  </gml:featureMember>
</gml:FeatureCollection>
