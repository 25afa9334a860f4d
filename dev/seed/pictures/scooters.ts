import { AMBER, CHROME, CREAM, darkenColor, GRAPHITE, INK, RED, SLATE, STEEL } from './colors';
import type { Motorcycle } from './motorcycles';
import type { RiderPose } from './rider';
import {
  drawDetailedShape,
  drawDisc,
  drawEllipse,
  drawLine,
  drawPanel,
  drawRing,
  drawShape,
  placeLayers,
  repeatLayer,
  repeatRadially,
} from './svg';
import { drawSpokedWheel } from './wheels';

const UPRIGHT_POSE: RiderPose = {
  hip: [124, -212],
  shoulder: [158, -378],
  elbow: [222, -300],
  hand: [322, -280],
  knee: [268, -186],
  ankle: [276, -26],
};

function drawHandlebar(paint: string): string {
  return [
    drawLine('M362-284L346-340', CHROME, 6),
    drawDisc([343, -350], 17, CHROME),
    drawPanel('M348-292Q380-310 408-300V-258L384-248L380-220H358L356-262Z', paint, 5),
    drawEllipse([412, -279], [12, 27], CHROME),
    drawEllipse([416, -279], [8, 21], CREAM),
    drawLine('M356-280H316', INK, 15),
  ].join('');
}

export function createScooter(paint: string, seatColor: string): Motorcycle {
  const wheel = [
    drawDisc([0, 0], 74, INK),
    drawRing([0, 0], 49, CREAM, 10),
    drawDisc([0, 0], 42, STEEL),
    repeatRadially(8, drawLine('M0-22V-33', GRAPHITE, 7)),
    drawDisc([0, 0], 12, CHROME),
  ];
  const drawing = [
    placeLayers([30, 31], 1, ...wheel),
    placeLayers([456, 31], 1, ...wheel),
    drawLine('M130 30L-24 26', GRAPHITE, 34),
    drawLine('M70 24L-20 22', CHROME, 12),
    drawPanel('M-20-150H196C180-80 190-12 250-8H330V26H120Z', darkenColor(paint, 0.18)),
    drawDetailedShape(
      'M352-236H390C420-170 428-100 410-50L368 20Q360 32 330 32H200V4H300C366 0 378-110 352-236Z',
      paint,
      drawLine('M384-210Q408-150 406-100', '#FFFFFF', 7, 0.45),
    ),
    drawLine('M352-234C378-110 366 0 300 2H204', CHROME, 7),
    drawLine('M456 31L424-40', STEEL, 14),
    drawDetailedShape(
      'M368 6C362-70 420-102 474-90C514-80 538-48 540-22C480-40 430-24 368 6Z',
      paint,
      drawShape('M360-14Q450-62 544-38V20H360Z', INK, 0.18),
      drawLine('M440-78Q478-82 504-60', '#FFFFFF', 6, 0.5),
    ),
    drawDetailedShape(
      'M-92 6C-96-70-40-140 50-138C130-136 176-70 172 14C90 2 0-2-92 6Z',
      paint,
      drawShape('M-100-24Q40-50 180-16V20H-100Z', INK, 0.18),
      drawLine('M-36-92Q10-128 76-116', '#FFFFFF', 9, 0.5),
      drawLine('M-80-44Q40-66 160-40', CHROME, 5),
      repeatLayer(4, (index) => drawLine(`M${86 + index * 14}-92l8 22`, INK, 5, 0.4)),
    ),
    drawLine('M-72-62l16-3', AMBER, 11),
    drawLine('M-46-104l-12 16', RED, 16),
    drawLine('M-20-152L-84-160L-98-204M-70-158L-44-122', CHROME, 7),
    drawDetailedShape(
      'M-30-150C-40-190-6-198 40-194C90-190 110-178 160-188C200-194 212-168 204-150Z',
      seatColor,
      drawLine('M-30-162H206', CREAM, 3, 0.6),
    ),
    drawHandlebar(paint),
  ].join('');
  return { drawing, pose: UPRIGHT_POSE };
}

export function createUnderbone(paint: string): Motorcycle {
  const drawing = [
    placeLayers([20, 10], 0.9, drawSpokedWheel()),
    placeLayers([460, 10], 0.9, drawSpokedWheel()),
    drawPanel('M180-24H310V14L270 38H186Z', SLATE, 8),
    drawDisc([222, 8], 28, CHROME),
    drawDetailedShape(
      'M-96-20C-84-96-20-122 60-118L84-158H186C186-100 220-84 260-100L350-190L372-150L280-40L170-12L112-14C90-90-40-110-78-16Z',
      paint,
      drawLine('M-56-78Q-10-112 56-104', '#FFFFFF', 6, 0.45),
    ),
    drawEllipse([146, -72], [38, 27], CREAM),
    drawLine('M20 10L170 4', darkenColor(paint), 28),
    drawLine('M280 46H120', CHROME, 11),
    drawLine('M130 46L-56 36', CHROME, 22),
    drawLine('M358-22A107 107 0 0 1 536-66', paint, 19),
    drawPanel('M358-230H384L468 6L448 14Z', paint),
    drawDetailedShape(
      'M352-226L392-220C404-160 372-110 352-60L336 30H296C306-30 280-60 216-72L206-108C280-84 336-130 352-226Z',
      CREAM,
      drawLine('M378-210C384-150 330-90 318 26', INK, 12, 0.1),
    ),
    drawLine('M-60-150H76M-40-148L-24-112M40-148V-120', CHROME, 8),
    drawDetailedShape(
      'M72-158C62-196 100-196 140-190C190-194 204-176 198-158Z',
      RED,
      drawShape('M60-170H210V-150H60Z', CREAM),
    ),
    drawLine('M-84-80l-10 12', RED, 16),
    drawDisc([406, -204], 9, AMBER),
    drawHandlebar(paint),
  ].join('');
  return { drawing, pose: { ...UPRIGHT_POSE, ankle: [236, -24] } };
}
