import {
  AMBER,
  CREAM,
  darkenColor,
  getLandColor,
  INK,
  lightenColor,
  SLATE,
  type Palette,
} from './colors';
import { drawBirds, drawKarst, drawRidge, drawSea, drawSky, drawVolcano } from './landscape';
import { drawBoat, drawLanterns, drawPalm, drawPines, drawRocks, drawSkyline } from './props';
import {
  drawDisc,
  drawEllipse,
  drawGradient,
  drawLine,
  drawShape,
  getNoise,
  mixColors,
  placeLayers,
  repeatLayer,
} from './svg';

const GROUND_PATH = 'M0 690H1200V900H0Z';

function drawAsphalt({ far, near }: Palette): string {
  return [
    drawGradient(GROUND_PATH, mixColors(SLATE, far, 0.5), mixColors(SLATE, near, 0.35)),
    drawLine('M0 704H1200', CREAM, 5, 0.8),
    repeatLayer(5, (index) => drawShape(`M${index * 280 - 20} 846h160l-12 13h-160Z`, AMBER)),
  ].join('');
}

function drawGuardPosts(): string {
  return repeatLayer(8, (index) =>
    placeLayers(
      [40 + index * 160, 692],
      1,
      drawShape('M-9 0V-50H9V0Z', CREAM),
      drawShape('M-9-36V-50a9 9 0 0 1 18 0V-36Z', '#DC3A2C'),
    ),
  );
}

export function drawMountainBackdrop(palette: Palette): string {
  return [
    drawSky(palette, [880, 250]),
    drawRidge(palette, 0.04, 480, 240),
    drawRidge(palette, 0.2, 575, 210),
    drawRidge(palette, 0.38, 672, 170),
    drawPines([0, 680], 3, 1.7, getLandColor(palette, 0.8)),
    drawPines([1060, 680], 3, 1.3, getLandColor(palette, 0.72)),
    drawAsphalt(palette),
    drawGuardPosts(),
  ].join('');
}

export function drawKarstBackdrop(palette: Palette): string {
  return [
    drawSky(palette, [320, 230]),
    drawKarst(palette, 0.05, 540, 320),
    drawKarst(palette, 0.22, 622, 280),
    drawKarst(palette, 0.42, 700, 190),
    drawBirds(palette, [900, 220]),
    drawAsphalt(palette),
    drawGuardPosts(),
  ].join('');
}

export function drawCoastBackdrop(palette: Palette): string {
  return [
    drawSky(palette, [860, 340], 96),
    drawRidge(palette, 0.12, 520, 90),
    drawSea(palette, 500, 860),
    drawBoat([1090, 560], 0.5, palette),
    drawPalm([90, 700], 1.1, getLandColor(palette, 0.9)),
    drawPalm([50, 700], -0.7, getLandColor(palette, 0.75)),
    drawAsphalt(palette),
  ].join('');
}

export function drawTrailBackdrop(palette: Palette): string {
  const dirt = mixColors('#D9A066', palette.far, 0.4);
  return [
    drawSky(palette, [250, 290]),
    drawVolcano(palette, [880, 250], 1),
    drawRidge(palette, 0.25, 680, 150),
    drawGradient(
      'M0 690Q300 660 620 686T1200 676V900H0Z',
      dirt,
      mixColors(dirt, palette.near, 0.55),
    ),
    repeatLayer(46, (index) =>
      drawEllipse(
        [getNoise(index) * 1200, 710 + index * 4],
        [5 + index / 4, 2 + index / 12],
        palette.near,
        0.25,
      ),
    ),
    drawRocks([50, 720], 0.9, palette),
    drawRocks([1130, 890], -0.8, palette),
  ].join('');
}

export function drawCityBackdrop(palette: Palette): string {
  return [
    drawSky(palette, [930, 190], 56),
    drawSkyline(palette, 0.12, 480),
    drawSkyline(palette, 0.36, 310),
    drawAsphalt(palette),
    repeatLayer(30, (index) =>
      drawLine(
        `M${getNoise(index) * 1200} ${716 + index * 6}h${40 + index * 2}`,
        palette.sky[2],
        4,
        0.3,
      ),
    ),
  ].join('');
}

export function drawRain(): string {
  return repeatLayer(110, (index) =>
    drawLine(`M${getNoise(index) * 1240} ${getNoise(index + 500) * 880}l-16 44`, '#FFFFFF', 2, 0.3),
  );
}

/** A shophouse wall with shutters and lanterns. */
export function drawWallBackdrop(wallColor: string, shutterColor: string): string {
  const shutters = [
    drawShape('M-104 250V0a104 90 0 0 1 208 0V250Z', lightenColor(wallColor, 0.6)),
    drawShape('M-88 236V0a88 76 0 0 1 176 0V236Z', shutterColor),
    repeatLayer(11, (index) =>
      drawLine(`M-72 ${16 + index * 20}h56m32 0h56`, darkenColor(shutterColor), 6),
    ),
    drawLine('M0-74V234', darkenColor(shutterColor, 0.5), 4),
  ];
  return [
    drawGradient('M0 0H1200V700H0Z', wallColor, lightenColor(wallColor, 0.25)),
    drawShape('M0 610H1200V700H0Z', INK, 0.1),
    placeLayers([130, 300], 1, ...shutters),
    placeLayers([1070, 300], 1, ...shutters),
    drawLanterns(10),
    drawGradient(GROUND_PATH, '#D8CBB8', '#A2968A'),
    drawLine(
      `M0 740H1200M0 812H1200${repeatLayer(11, (index) => `M${index * 120} 692L${index * 190 - 350} 900`)}`,
      INK,
      3,
      0.1,
    ),
  ].join('');
}

/** A plain ground for an item that is for sale, which is drawn around the origin. */
export function drawStudio(color: string, item: string): string {
  return [
    drawGradient('M0 0H1200V900H0Z', lightenColor(color, 0.12), color),
    drawDisc([600, 420], 370, '#FFFFFF', 0.28),
    drawShape('M0 700H1200V900H0Z', darkenColor(color, 0.1)),
    drawEllipse([600, 772], [300, 24], INK, 0.2),
    placeLayers([600, 450], 1, item),
  ].join('');
}
