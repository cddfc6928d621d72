import { geoNaturalEarth1, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/land-110m.json';

const topology = atlas as unknown as Parameters<typeof feature>[0] & { objects: Record<'land', never> };

/** Framed on the inhabited world, which leaves Antarctica out. */
export const VIEW_BOX = '0 0 1000 450';
const projection = geoNaturalEarth1().scale(184).translate([500, 266]);

export const landOutline = geoPath(projection).digits(1)(feature(topology, topology.objects.land)) ?? '';

export function project(lat: number, lng: number): { cx: number; cy: number } {
  const [cx = 0, cy = 0] = projection([lng, lat]) ?? [];
  return { cx, cy };
}
