import {type Bounds, doBoundsIntersect} from '../geo/bounds';
import type {LatLon} from '../geo/geometry';

interface Edge {
  from: LatLon;
  to: LatLon;
  bounds: Bounds;
}

/** -1, 0 or 1, as `point` lies to the right of, on, or to the left of the line through the edge. */
function getSide({from, to}: Edge, point: LatLon): number {
  return Math.sign(
    (to.lon - from.lon) * (point.lat - from.lat) -
      (to.lat - from.lat) * (point.lon - from.lon),
  );
}

function createEdge(from: LatLon, to: LatLon): Edge {
  const bounds: Bounds = [
    Math.min(from.lon, to.lon),
    Math.min(from.lat, to.lat),
    Math.max(from.lon, to.lon),
    Math.max(from.lat, to.lat),
  ];
  return {from, to, bounds};
}

/** Adjacent edges share a vertex, which is not an intersection. */
function doEdgesIntersect(first: Edge, second: Edge): boolean {
  return (
    doBoundsIntersect(first.bounds, second.bounds) &&
    first.to !== second.from &&
    first.from !== second.to &&
    getSide(first, second.from) * getSide(first, second.to) <= 0 &&
    getSide(second, first.from) * getSide(second, first.to) <= 0
  );
}

/**
 * Whether two edges of the closed outline through `vertices` cross or touch.
 * Turf's `kinks` lists every crossing, which takes Hermes more than a frame for 200 vertices.
 */
export function isSelfIntersecting(vertices: LatLon[]): boolean {
  const edges = vertices.map((from, index) =>
    createEdge(from, vertices[(index + 1) % vertices.length] ?? from),
  );
  edges.sort((first, second) => first.bounds[0] - second.bounds[0]);

  // A sweep from west to east compares an edge only with the edges that reach its western end.
  let activeEdges: Edge[] = [];
  for (const edge of edges) {
    activeEdges = activeEdges.filter(({bounds}) => bounds[2] >= edge.bounds[0]);
    if (activeEdges.some(activeEdge => doEdgesIntersect(activeEdge, edge))) {
      return true;
    }
    activeEdges.push(edge);
  }
  return false;
}
