import { AMBER, GRAPHITE, INK, STEEL } from './colors';
import {
  clipLayers,
  drawDetailedShape,
  drawDisc,
  drawGradient,
  drawLine,
  drawPanel,
  drawShape,
} from './svg';

const SHELL_PATH =
  'M-170 110C-215 40-215-70-150-140C-90-205 40-215 120-150C165-112 190-55 198 10L222 90C226 120 205 165 170 180C60 175-80 150-170 110Z';
const VISOR_PATH =
  'M-20-50C30-85 110-95 174-84C194-45 205 0 210 44C130 58 40 35-12 0C-30-15-32-38-20-50Z';

/** A full-face helmet about 420 wide that faces right, with a sunset in its visor. */
export function drawHelmet(paint: string, stripe: string): string {
  return [
    drawPanel('M-130-156L-206-128L-186-84Z', GRAPHITE, 6),
    drawDetailedShape(
      SHELL_PATH,
      paint,
      drawLine('M-220-10C-140-110-10-160 150-128', stripe, 34),
      drawLine('M-220 36C-170-30-120-62-70-84', stripe, 10),
      drawShape('M-120 130L-40 40Q80 100 230 92V122Q70 130-26 82L-70 146Z', stripe),
      drawShape('M-220-60C-170 60 0 130 230 136V200H-220Z', INK, 0.18),
      drawLine('M-112-146Q-50-190 30-180', '#FFFFFF', 11, 0.55),
    ),
    drawLine('M-168 112C-80 152 60 177 168 181', INK, 18),
    drawGradient(VISOR_PATH, '#1B2A5C', '#8A4673', '#F7A072'),
    clipLayers(
      VISOR_PATH,
      drawDisc([140, 4], 24, AMBER),
      drawShape('M-30 0L40-22L96 14L124 6L160 22L214 0V70H-30Z', INK, 0.85),
      drawShape('M70-100h34L54 60H20ZM116-100h12L78 60H66Z', '#FFFFFF', 0.16),
    ),
    drawLine(VISOR_PATH, INK, 9),
    drawDisc([-8, -28], 22, GRAPHITE),
    drawDisc([-8, -28], 8, STEEL),
    drawLine('M168 132l30-8M164 150l24-6M62-178l34 14', INK, 9),
  ].join('');
}
