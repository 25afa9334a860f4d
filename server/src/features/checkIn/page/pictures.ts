import {
  fitCamera,
  getScaleBar,
  getScreenPoint,
  type AlertPosition,
  type LatLng,
  type MapCamera,
  type ScreenPoint,
} from '@kelok/core';
import { millisecondsInMinute } from 'date-fns/constants';

import { html, type Markup } from '../../../http/html';
import type { PageTexts } from './pageTexts';

const WIDTH = 350;
const HEIGHT = 210;
const PADDING = 32;
const GRID_SIZE = 35;
const MAX_ZOOM = 15;
/** Between positions further apart in time than this, the route is unknown and drawn dotted. */
const MAX_STEP_DURATION_MS = 5 * millisecondsInMinute;

export const LOGO = html`<svg width="32" height="32" viewBox="0 0 1024 1024" aria-hidden="true">
  <rect width="1024" height="1024" rx="256" fill="#12202F" />
  <path
    d="M640 290C520 290 384 318 384 408S640 526 640 616 504 734 384 734"
    fill="none"
    stroke="#FFB627"
    stroke-width="92"
    stroke-linecap="round"
  />
</svg>`;

function renderPicture(content: Markup, label?: string): Markup {
  const semantics = label ? html`role="img" aria-label="${label}"` : html`aria-hidden="true"`;
  return html`<svg class="picture" viewBox="0 0 ${WIDTH} ${HEIGHT}" ${semantics}>
    <pattern id="grid" width="${GRID_SIZE}" height="${GRID_SIZE}" patternUnits="userSpaceOnUse">
      <path class="grid" d="M0 ${GRID_SIZE / 2}h${GRID_SIZE}M${GRID_SIZE / 2} 0v${GRID_SIZE}" />
    </pattern>
    <rect width="100%" height="100%" fill="url(#grid)" />
    ${content}
  </svg>`;
}

export const ARRIVAL_PICTURE = renderPicture(
  html`<circle class="trail" cx="175" cy="105" r="48" fill="none" />
    <path class="trail" d="m154 106 15 15 28-30" />`,
);

export const NO_TRAIL_PICTURE = renderPicture(
  html`<path class="trail gap" d="M70 158h120a26 26 0 0 0 0-53h-30a26 26 0 0 1 0-53h120" />`,
);

function projectOntoPicture(position: LatLng, camera: MapCamera): ScreenPoint {
  const { x, y } = getScreenPoint(position, camera, { width: WIDTH, height: HEIGHT });
  return { x: Math.round(x), y: Math.round(y) };
}

function renderStep(from: AlertPosition, to: AlertPosition, camera: MapCamera): Markup {
  const start = projectOntoPicture(from, camera);
  const end = projectOntoPicture(to, camera);
  const className =
    to.locatedAtMs - from.locatedAtMs > MAX_STEP_DURATION_MS ? 'trail gap' : 'trail';
  return html`<path class="${className}" d="M${start.x} ${start.y}L${end.x} ${end.y}" />`;
}

function renderScaleBar(camera: MapCamera, { units }: PageTexts): Markup {
  const { distanceM, width } = getScaleBar(camera);
  const label = distanceM < 1000 ? `${distanceM} ${units.m}` : `${distanceM / 1000} ${units.km}`;
  return html`<text x="16" y="${HEIGHT - 23}">${label}</text>
    <path class="scale" d="M16 ${HEIGHT - 18}v5h${Math.round(width)}v-5" />`;
}

/** Returns null for an empty `trail`. */
export function renderTrail(
  trail: readonly AlertPosition[],
  position: LatLng | null,
  texts: PageTexts,
): Markup | null {
  const fitted = fitCamera(trail, { width: WIDTH - 2 * PADDING, height: HEIGHT - 2 * PADDING });
  if (!fitted) return null;
  const camera = { ...fitted, zoom: Math.min(fitted.zoom, MAX_ZOOM) };
  const steps = trail.map((to, index) => renderStep(trail[index - 1] ?? to, to, camera));
  const point = position && projectOntoPicture(position, camera);
  const marker = point && html`<circle class="rider" cx="${point.x}" cy="${point.y}" r="7" />`;
  return renderPicture(html`${renderScaleBar(camera, texts)}${steps}${marker}`, texts.trail);
}
