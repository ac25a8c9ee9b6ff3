import type { Coordinates } from '../attendance/types';

export const EARTH_RADIUS_M = 6_371_008.8;
const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;
const MIN_SPAN_M = 40;
const MAX_SCALE_BAR_PX = 100;

interface Offset {
  eastM: number;
  northM: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** A place that a map must show, with the circle around it if it has one. */
export type MapFeature = Coordinates & { radiusM?: number };

interface MapFrame {
  toPixel(point: Coordinates): Pixel;
  pixelsPerM: number;
  /** A round distance and its length on screen, for a scale bar or the step of a grid. */
  scale: { metres: number; pixels: number; label: string };
}

const wrapDegrees = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);
const metresPerDegreeEast = (lat: number): number => METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** Treats the ground as flat around `origin`, which is true enough across a town. */
function offsetFrom(origin: Coordinates, point: Coordinates): Offset {
  return {
    eastM: wrapDegrees(point.lng - origin.lng) * metresPerDegreeEast(origin.lat),
    northM: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function moveBy(origin: Coordinates, { eastM = 0, northM = 0 }: Partial<Offset>): Coordinates {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: wrapDegrees(origin.lng + eastM / metresPerDegreeEast(origin.lat)),
  };
}

function scaleFor(pixelsPerM: number): MapFrame['scale'] {
  const longestM = MAX_SCALE_BAR_PX / pixelsPerM;
  const magnitude = 10 ** Math.floor(Math.log10(longestM));
  const metres = magnitude * ([5, 2].find((step) => step * magnitude <= longestM) ?? 1);
  return {
    metres,
    pixels: metres * pixelsPerM,
    label: metres < 1000 ? `${metres} m` : `${metres / 1000} km`,
  };
}

type Features = readonly [MapFeature, ...MapFeature[]];

/** The box around the features. `middle` is measured from the first of them. */
function boxAround(features: Features): { middle: Offset; widthM: number; heightM: number } {
  let [west, east, south, north] = [0, 0, 0, 0];
  for (const feature of features) {
    const { radiusM = 0 } = feature;
    const { eastM, northM } = offsetFrom(features[0], feature);
    west = Math.min(west, eastM - radiusM);
    east = Math.max(east, eastM + radiusM);
    south = Math.min(south, northM - radiusM);
    north = Math.max(north, northM + radiusM);
  }
  return {
    middle: { eastM: (west + east) / 2, northM: (south + north) / 2 },
    widthM: Math.max(east - west, MIN_SPAN_M),
    heightM: Math.max(north - south, MIN_SPAN_M),
  };
}

/** The centre, and the extent in degrees, that a street map needs to show every feature. */
export function regionAround(features: Features): { centre: Coordinates; latSpan: number; lngSpan: number } {
  const { middle, widthM, heightM } = boxAround(features);
  return {
    centre: moveBy(features[0], middle),
    latSpan: heightM / METRES_PER_DEGREE,
    lngSpan: widthM / metresPerDegreeEast(features[0].lat),
  };
}

/** Fits every feature into a view, north up and at one scale in both directions. */
export function frameMap(
  features: Features,
  view: { width: number; height: number; padding: number },
): MapFrame {
  const { middle, widthM, heightM } = boxAround(features);
  const inside = (pixels: number): number => Math.max(pixels - 2 * view.padding, 1);
  const pixelsPerM = Math.min(inside(view.width) / widthM, inside(view.height) / heightM);
  return {
    pixelsPerM,
    scale: scaleFor(pixelsPerM),
    toPixel(point) {
      const { eastM, northM } = offsetFrom(features[0], point);
      return {
        x: view.width / 2 + (eastM - middle.eastM) * pixelsPerM,
        y: view.height / 2 - (northM - middle.northM) * pixelsPerM,
      };
    },
  };
}
