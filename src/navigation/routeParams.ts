import type {LatLon} from '@okolica/core/geo/geometry';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {LineString, Polygon} from 'geojson';

export type MyItemsTab = 'places' | 'routes' | 'reports';

interface RouteParams {
  Map: undefined;
  Search: undefined;
  Coordinates: undefined;
  Settings: undefined;
  About: undefined;
  MyItems: {tab: MyItemsTab};
  /** `placeId` edits a place; `point` and `geometry` start a new one. */
  PlaceForm: {
    placeId?: string;
    point?: LatLon;
    geometry?: LineString | Polygon;
  };
  /** `reportId` edits a report; `point` starts a new one. */
  ReportForm: {reportId?: string; point?: LatLon};
  ReportDetail: {reportId: string};
  RouteDetail: {routeId: string};
}

/** React Navigation needs an implicit index signature, which an interface lacks. */
export type StackParamList = Pick<RouteParams, keyof RouteParams>;

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;
