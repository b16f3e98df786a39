import type {Point, Region} from '../device/places/types';

/** About 400 m: near enough to tell one quay from the next. */
const CLOSEST_SPAN_DEGREES = 0.004;
/** Leaves room around the outermost pins for their labels. */
const ROOM_AROUND = 1.9;
/** Pins nearer than this on screen would cover each other. */
const CLUSTER_POINTS = 52;

export type Cluster<Item> = [Item, ...Item[]];

/** From -180 to 180, so the short way round even across the date line. */
function degreesEast(from: number, to: number): number {
  return ((to - from + 540) % 360) - 180;
}

function stretchOver(degrees: number[]): {middle: number; span: number} {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return {
    middle: (least + most) / 2,
    span: Math.max((most - least) * ROOM_AROUND, CLOSEST_SPAN_DEGREES),
  };
}

/** Needs at least one point. */
export function regionAround(points: Point[]): Region {
  const firstLng = points[0]?.lng ?? 0;
  const north = stretchOver(points.map(point => point.lat));
  const east = stretchOver(points.map(point => degreesEast(firstLng, point.lng)));
  return {
    lat: north.middle,
    lng: degreesEast(0, firstLng + east.middle),
    // The phones' maps refuse a region that reaches past a pole or round the world.
    latSpan: Math.min(north.span, 2 * (90 - Math.abs(north.middle))),
    lngSpan: Math.min(east.span, 359),
  };
}

/** How far right of and below the centre a point is drawn, on a map this wide. */
export function offsetOnScreen(point: Point, shown: Region, width: number): {x: number; y: number} {
  const scale = width / shown.lngSpan;
  return {
    x: degreesEast(shown.lng, point.lng) * scale,
    y: ((shown.lat - point.lat) * scale) / Math.cos((shown.lat * Math.PI) / 180),
  };
}

function isNearScreen({lat, lng}: Point, shown: Region): boolean {
  return (
    Math.abs(lat - shown.lat) <= shown.latSpan &&
    Math.abs(degreesEast(shown.lng, lng)) <= shown.lngSpan
  );
}

/** Gathers points that would overlap and drops those far off screen, so the map draws only a few. */
export function clustersOf<Item extends Point>(
  points: Item[],
  shown: Region,
  width: number,
): Cluster<Item>[] {
  const clusters: {x: number; y: number; members: Cluster<Item>}[] = [];
  for (const point of points.filter(each => isNearScreen(each, shown))) {
    const {x, y} = offsetOnScreen(point, shown, width);
    const near = clusters.find(each => Math.hypot(each.x - x, each.y - y) < CLUSTER_POINTS);
    if (near) {
      near.members.push(point);
    } else {
      clusters.push({x, y, members: [point]});
    }
  }
  return clusters.map(cluster => cluster.members);
}
