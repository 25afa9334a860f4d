export type Point = readonly [x: number, y: number];

export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 900;

export function drawShape(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawLine(path: string, stroke: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** A shape whose corners are rounded by `radius`. */
export function drawPanel(path: string, fill: string, radius = 4): string {
  return drawShape(path, fill) + drawLine(path, fill, radius * 2);
}

export function drawEllipse([x, y]: Point, [rx, ry]: Point, fill: string, opacity = 1): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawDisc(center: Point, radius: number, fill: string, opacity = 1): string {
  return drawEllipse(center, [radius, radius], fill, opacity);
}

export function drawRing([x, y]: Point, radius: number, stroke: string, width: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

export function transformLayers(transform: string, ...layers: string[]): string {
  return `<g transform="${transform}">${layers.join('')}</g>`;
}

/** Moves the origin of `layers` to a point. A negative `scale` mirrors them. */
export function placeLayers([x, y]: Point, scale: number, ...layers: string[]): string {
  return transformLayers(`translate(${x} ${y}) scale(${scale} ${Math.abs(scale)})`, ...layers);
}

export function repeatLayer(count: number, drawLayer: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawLayer(index)).join('');
}

/** Repeats `layer` evenly around the origin. */
export function repeatRadially(count: number, layer: string): string {
  return repeatLayer(count, (index) => transformLayers(`rotate(${(index * 360) / count})`, layer));
}

/** Equal definitions get equal ids, so a picture's text is the same on every run. */
function createDefinitionId(definition: string): string {
  return `id${definition.replace(/\W/g, '_')}`;
}

export function clipLayers(path: string, ...layers: string[]): string {
  const id = createDefinitionId(path);
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${layers.join('')}</g>`;
}

/** Fills `path`, then draws `details` only inside it. */
export function drawDetailedShape(path: string, fill: string, ...details: string[]): string {
  return drawShape(path, fill) + clipLayers(path, ...details);
}

/** Fills `path` with `colors` from top to bottom. */
export function drawGradient(path: string, ...colors: string[]): string {
  const id = createDefinitionId(colors.join(''));
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${drawShape(path, `url(#${id})`)}`;
}

/** Blends two `#RRGGBB` colours; a `ratio` of 0 gives `from`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    const value = Math.round(readChannel(from) * (1 - ratio) + readChannel(to) * ratio);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** A repeatable pseudo-random number from 0 to 1. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7 + 3.1) * 5417.3) % 1;
}

export function createDocument([width, height]: Point, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}
