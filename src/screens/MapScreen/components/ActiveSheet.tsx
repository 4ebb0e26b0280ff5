import {match} from 'ts-pattern';

import type {MapSheetState} from '@/atoms/mapAtoms';

import {IdentifySheet} from '../identify/IdentifySheet';
import {LayersSheet} from '../layers/LayersSheet';
import {LegendSheet} from '../legend/LegendSheet';
import {MeasureSheet} from '../measure/MeasureSheet';
import {PlaceSheet} from '../places/PlaceSheet';
import {PointSheet} from '../point/PointSheet';
import {ShareLocationSheet} from '../point/ShareLocationSheet';
import {RecordSheet} from '../record/RecordSheet';
import {SearchResultSheet} from '../search/SearchResultSheet';

export function ActiveSheet({sheet}: {sheet: MapSheetState}) {
  return match(sheet)
    .with({type: 'layers'}, () => <LayersSheet />)
    .with({type: 'legend'}, ({layerId}) => <LegendSheet layerId={layerId} />)
    .with({type: 'identify'}, ({point}) => <IdentifySheet point={point} />)
    .with({type: 'point'}, ({point}) => <PointSheet point={point} />)
    .with({type: 'searchResult'}, ({item}) => <SearchResultSheet item={item} />)
    .with({type: 'place'}, ({placeId}) => <PlaceSheet placeId={placeId} />)
    .with({type: 'measure'}, () => <MeasureSheet />)
    .with({type: 'record'}, () => <RecordSheet />)
    .with({type: 'shareLocation'}, () => <ShareLocationSheet />)
    .exhaustive();
}
