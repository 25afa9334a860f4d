import {
  AMBER,
  CREAM,
  darkenColor,
  getLandColor,
  INK,
  LEATHER,
  RED,
  TEAL,
  type Palette,
} from './colors';
import {
  drawDisc,
  drawEllipse,
  drawLine,
  drawPanel,
  drawShape,
  getNoise,
  placeLayers,
  repeatLayer,
  transformLayers,
  type Point,
} from './svg';

function drawFrond(color: string): string {
  return (
    drawLine('M0 0Q90-60 190 10', color, 4) +
    repeatLayer(17, (index) => {
      const t = (index + 1) / 17;
      const length = 16 + 40 * Math.sin(t * 2.7);
      const [x, y] = [180 * t + 10 * t * t, -120 * t + 130 * t * t];
      return drawShape(
        `M${x - 13} ${y - 1}q8 ${length * 0.6} ${12 + t * 14} ${length}L${x + 2} ${y}Z`,
        color,
      );
    })
  );
}

export function drawPalm(foot: Point, scale: number, color: string): string {
  const fronds = [-62, -24, 14].map((angle) =>
    transformLayers(`rotate(${angle})`, drawFrond(color)),
  );
  return placeLayers(
    foot,
    scale,
    drawShape('M-16 0Q-6-260 62-470L76-466Q20-260 16 0Z', color),
    placeLayers(
      [68, -468],
      1,
      ...fronds,
      drawDisc([-8, 18], 13, color),
      drawDisc([12, 20], 12, color),
    ),
    transformLayers('translate(68 -468) rotate(8) scale(-0.95 0.95)', ...fronds),
  );
}

export function drawPines([x, y]: Point, count: number, scale: number, color: string): string {
  const pine = drawShape(
    'M0-130L22-84H12L34-44H20L44-6H5V12H-5V-6H-44L-20-44H-34L-12-84H-22Z',
    color,
  );
  return repeatLayer(count, (index) =>
    placeLayers(
      [x + index * 52 * scale, y + getNoise(x + index) * 26 * scale],
      scale * (0.7 + getNoise(y + index) * 0.5),
      pine,
    ),
  );
}

/** Leaves that frame the bottom corners. */
export function drawFoliage({ near }: Palette): string {
  const plant = repeatLayer(7, (index) =>
    transformLayers(
      `rotate(${index * 17 - 22}) scale(${0.7 + getNoise(index) * 0.45})`,
      drawShape(
        'M0 0C-42-90-24-190 22-250C42-170 36-80 0 0Z',
        darkenColor(near, index % 2 ? 0.2 : 0.6),
      ),
    ),
  );
  return placeLayers([10, 930], 1, plant) + placeLayers([1200, 930], -0.8, plant);
}

export function drawStupa(foot: Point, scale: number): string {
  const half = 'M0 0H70V-14H58V-28H46V-42H38C40-80 24-96 12-102V-114H8L0-200Z';
  return (
    placeLayers(foot, scale, drawShape(half, AMBER)) +
    placeLayers(foot, -scale, drawShape(half, darkenColor(AMBER, 0.2)))
  );
}

export function drawBoat(center: Point, scale: number, { near }: Palette): string {
  return placeLayers(
    center,
    scale,
    drawShape('M-56-14Q0-2 60-20L42 8H-42Z', near),
    drawShape('M2-14V-104Q46-72 42-22ZM-6-14V-76Q-40-54-38-18Z', CREAM),
  );
}

export function drawRocks(foot: Point, scale: number, palette: Palette): string {
  return placeLayers(
    foot,
    scale,
    drawPanel('M-130 0L-100-90L-30-140L50-110L90-40L140-50L180 0Z', getLandColor(palette, 0.8)),
    drawShape('M-30-142L52-112L90-40L10-62ZM140-52L180 0L116-22Z', getLandColor(palette, 0.5)),
  );
}

export function drawSkyline(palette: Palette, depth: number, height: number): string {
  return repeatLayer(12, (index) => {
    const x = index * 104 - depth * 50;
    const top = 700 - height * (0.45 + 0.55 * getNoise(index + height));
    const windows = repeatLayer(48, (cell) =>
      getNoise(cell * 3 + x) > 0.62
        ? drawShape(
            `M${x + 13 + (cell % 4) * 19} ${top + 20 + Math.floor(cell / 4) * 28}h10v14h-10Z`,
            AMBER,
            depth,
          )
        : '',
    );
    return (
      drawShape(`M${x} 720V${top}h22v-14h48v14h22V720Z`, getLandColor(palette, depth)) + windows
    );
  });
}

export function drawLanterns(y: number): string {
  return (
    drawLine(`M0 ${y}Q600 ${y + 170} 1200 ${y}`, INK, 3) +
    repeatLayer(9, (index) => {
      const t = (index + 0.5) / 9;
      const color = [RED, CREAM, TEAL][index % 3] as string;
      return placeLayers(
        [1200 * t, y + 340 * t * (1 - t) + 44],
        1,
        drawLine('M0-44V58M-11-33h22M-11 33h22', INK, 4),
        drawEllipse([0, 0], [30, 32], color),
        drawEllipse([0, 0], [14, 32], '#FFFFFF', 0.25),
      );
    })
  );
}

export function drawCoffeeStall(foot: Point, scale: number): string {
  return placeLayers(
    foot,
    scale,
    drawShape('M-190 0V-300H190V0Z', darkenColor(LEATHER, 0.45)),
    drawShape('M-165-130V-280H165V-130Z', '#FFD98A'),
    repeatLayer(4, (index) =>
      drawPanel(`M${-130 + index * 46}-166h24l-4 28h-16Z`, index % 2 ? TEAL : CREAM, 3),
    ),
    drawPanel('M80-138l8-56h36l8 56ZM84-160l-24-26', INK),
    drawLine('M-118-180q-10-12 0-22t0-22M-26-180q-10-12 0-22t0-22', '#FFFFFF', 4, 0.8),
    repeatLayer(10, (index) => drawShape(`M${-188 + index * 38}-124h34V0h-34Z`, LEATHER)),
    drawLine('M-204-128H204', CREAM, 14),
    repeatLayer(9, (index) =>
      drawShape(
        `M${-189 + index * 42}-360h42L${-182 + index * 52}-280a26 22 0 0 1-52 0Z`,
        index % 2 ? CREAM : RED,
      ),
    ),
  );
}
