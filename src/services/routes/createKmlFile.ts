import {buildKml} from '@okolica/core/routes/kml';
import type {Route, RoutePoint} from '@okolica/core/routes/route';
import dayjs from 'dayjs';

import type {SharedFile} from '@/platform/ShareSheet';

export function createKmlFile(route: Route, points: RoutePoint[]): SharedFile {
  return {
    fileName: `route-${dayjs(route.startedAt).format('YYYYMMDD-HHmm')}.kml`,
    mimeType: 'application/vnd.google-earth.kml+xml',
    content: buildKml(route.name, points),
  };
}
