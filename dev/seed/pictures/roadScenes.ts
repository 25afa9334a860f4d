import {
  CREAM,
  DAWN,
  DAY,
  DUSK,
  getLandColor,
  LEATHER,
  MIST,
  SUNSET,
  type Palette,
} from './colors';
import {
  drawBirds,
  drawKarst,
  drawRidge,
  drawSea,
  drawSky,
  drawTerraces,
  drawVolcano,
  drawWindingRoad,
} from './landscape';
import { drawBoat, drawFoliage, drawPalm, drawPines, drawStupa } from './props';
import { drawGradient, drawLine, drawShape, placeLayers } from './svg';

function drawHill(palette: Palette, path: string, depth: number): string {
  return drawGradient(
    path,
    getLandColor(palette, depth),
    getLandColor(palette, Math.min(1, depth + 0.3)),
  );
}

export function drawCoastalPass(): string {
  const headland =
    'M0 300C160 280 330 380 480 450S760 520 790 590C800 650 880 690 930 760S1010 860 1040 900H0Z';
  return [
    drawSky(DAY, [900, 210], 64),
    drawRidge(DAY, 0.05, 440, 130),
    drawSea(DAY, 430, 900),
    drawHill(
      DAY,
      'M0 210C120 170 220 250 340 290S560 360 640 410S780 450 830 476C600 500 300 520 0 520Z',
      0.25,
    ),
    drawLine(
      'M700 528Q790 550 806 596C816 650 896 690 946 760S1026 860 1056 900',
      '#8FDAD5',
      64,
      0.6,
    ),
    drawLine('M700 530Q780 550 794 594C804 650 884 690 934 760S1014 860 1044 900', CREAM, 26),
    drawHill(DAY, headland, 0.48),
    drawWindingRoad(
      DAY,
      [
        [-40, 290],
        [140, 330],
        [440, 460],
        [60, 510],
        [800, 590],
        [80, 700],
        [760, 820],
        [700, 1150],
      ],
      230,
    ),
    drawPines([30, 640], 3, 0.8, getLandColor(DAY, 0.85)),
    drawPines([690, 710], 3, 0.6, getLandColor(DAY, 0.85)),
    drawBoat([1040, 600], 0.7, DAY),
    drawBirds(DAY, [600, 170]),
    drawFoliage(DAY),
  ].join('');
}

export function drawSunsetCoast(): string {
  return [
    drawSky(SUNSET, [400, 410], 105),
    drawSea(SUNSET, 480, 400),
    drawHill(SUNSET, 'M560 486C680 450 740 380 850 370S1060 260 1200 280V560Z', 0.15),
    drawHill(
      SUNSET,
      'M1200 400C1040 410 900 480 720 520C640 550 700 600 600 650S340 760 220 900H1200Z',
      0.52,
    ),
    drawWindingRoad(
      SUNSET,
      [
        [1100, 450],
        [920, 500],
        [700, 550],
        [1040, 620],
        [560, 760],
        [640, 1160],
      ],
      360,
    ),
    drawPalm([1090, 860], -1.25, SUNSET.near),
    drawPalm([1010, 760], -0.7, SUNSET.near),
    drawBoat([170, 560], 0.6, SUNSET),
    drawBirds(SUNSET, [220, 200]),
    drawFoliage(SUNSET),
  ].join('');
}

export function drawGorge(): string {
  return [
    drawSky(MIST, [700, 170], 60),
    drawRidge(MIST, 0.05, 380, 220),
    drawRidge(MIST, 0.2, 470, 190),
    drawGradient('M640 470H780L1200 900H500Z', '#BFE6DB', '#1E9A94'),
    drawHill(
      MIST,
      'M1200 150C1060 170 980 300 880 380S740 480 700 520C820 560 900 600 860 650C960 720 1040 800 1060 900H1200Z',
      0.42,
    ),
    drawBoat([850, 760], 0.45, MIST),
    drawHill(
      MIST,
      'M0 170C160 150 300 270 440 350S620 450 670 480C620 540 760 570 730 640L600 900H0Z',
      0.32,
    ),
    drawHill(MIST, 'M0 290C140 290 300 400 440 480S600 600 660 690S780 830 800 900H0Z', 0.58),
    drawWindingRoad(
      MIST,
      [
        [-60, 320],
        [100, 360],
        [400, 500],
        [20, 550],
        [660, 670],
        [120, 780],
        [640, 1060],
      ],
      210,
    ),
    drawPines([20, 730], 3, 0.8, MIST.near),
    drawLine('M760 400h240M860 430h260M180 300h200', '#FFFFFF', 22, 0.4),
    drawBirds(MIST, [480, 190]),
    drawFoliage(MIST),
  ].join('');
}

export function drawKarstValley(): string {
  return [
    drawSky(DAWN, [640, 270], 90),
    drawKarst(DAWN, 0.08, 480, 250),
    drawKarst(DAWN, 0.3, 545, 250),
    drawKarst(DAWN, 0.55, 601, 170),
    drawGradient('M0 590Q600 550 1200 596V900H0Z', '#D9D273', '#5E9455'),
    drawLine(
      'M0 640Q600 590 1200 650M0 710Q600 640 1200 730M0 810Q600 720 1200 840M340 580L60 900M860 582L1160 900',
      DAWN.land,
      5,
      0.5,
    ),
    drawWindingRoad(
      DAWN,
      [
        [620, 570],
        [600, 582],
        [800, 616],
        [360, 690],
        [800, 800],
        [480, 1120],
      ],
      340,
    ),
    drawPalm([190, 760], 0.55, DAWN.near),
    drawPalm([140, 770], -0.4, DAWN.near),
    drawPalm([1010, 700], -0.36, DAWN.near),
    drawBirds(DAWN, [820, 150]),
    drawFoliage(DAWN),
  ].join('');
}

export function drawTempleHills(): string {
  return [
    drawSky(DUSK, [330, 370], 76),
    drawRidge(DUSK, 0.05, 480, 150),
    drawRidge(DUSK, 0.22, 560, 160),
    drawRidge(DUSK, 0.38, 661, 150),
    drawStupa([800, 412], 1.05),
    drawHill(
      DUSK,
      'M0 800C260 720 480 520 700 420Q800 388 900 420C1020 470 1120 540 1200 560V900H0Z',
      0.5,
    ),
    drawWindingRoad(
      DUSK,
      [
        [800, 410],
        [790, 430],
        [940, 490],
        [480, 570],
        [1120, 660],
        [300, 780],
        [620, 1100],
      ],
      260,
    ),
    drawPines([980, 830], 4, 1.2, DUSK.near),
    drawPines([120, 790], 3, 0.9, DUSK.near),
    drawFoliage(DUSK),
  ].join('');
}

export function drawRiceTerraces(): string {
  return [
    drawSky(DAWN, [380, 220], 72),
    drawRidge(DAWN, 0.08, 380, 170),
    drawRidge(DAWN, 0.35, 462, 150),
    drawTerraces(DAWN, [960, 390], 14),
    drawTerraces(DAWN, [130, 500], 10),
    drawWindingRoad(
      DAWN,
      [
        [560, 430],
        [540, 460],
        [400, 500],
        [760, 620],
        [560, 760],
        [1000, 1080],
      ],
      210,
    ),
    placeLayers(
      [960, 412],
      1,
      drawShape('M-34 0V-40H34V0Z', LEATHER),
      drawShape('M-56-34L-20-78H20L56-34ZM-8 0V-26H10V0Z', DAWN.near),
    ),
    drawPalm([1030, 420], 0.36, DAWN.near),
    drawPalm([130, 526], 0.55, DAWN.near),
    drawBirds(DAWN, [600, 150]),
    drawFoliage(DAWN),
  ].join('');
}

export function drawVolcanoRoad(): string {
  return [
    drawSky(SUNSET, [260, 380], 70),
    drawVolcano(SUNSET, [640, 220], 1.05),
    drawRidge(SUNSET, 0.4, 622, 90),
    drawHill(SUNSET, 'M0 630Q600 580 1200 640V900H0Z', 0.55),
    drawWindingRoad(
      SUNSET,
      [
        [640, 600],
        [620, 614],
        [460, 644],
        [860, 710],
        [420, 810],
        [640, 1120],
      ],
      380,
    ),
    drawPalm([120, 860], 0.95, SUNSET.near),
    drawPalm([1060, 780], -0.6, SUNSET.near),
    drawFoliage(SUNSET),
  ].join('');
}
