import {
  AMBER,
  CHROME,
  CREAM,
  darkenColor,
  GRAPHITE,
  INK,
  LEATHER,
  lightenColor,
  RED,
  SLATE,
  STEEL,
} from './colors';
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
  transformLayers,
} from './svg';
import { drawCastWheel, drawKnobblyWheel, drawSpokedWheel } from './wheels';

/** Faces right, with the axles near (0, 0) and (480, 0) and the ground at `WHEEL_RADIUS`. */
export interface Motorcycle {
  drawing: string;
  pose: RiderPose;
}

const WINDSCREEN = '#BFE3F0';

function drawWheels(wheel: string): string {
  return wheel + placeLayers([480, 0], 1, wheel);
}

function drawEngine(color: string): string {
  return [
    drawPanel('M130-150L350-190L335-60L310 30L170 36Z', INK),
    transformLayers(
      'translate(282 -74) rotate(14)',
      drawPanel('M-34-52H34V40H-34Z', darkenColor(color, 0.5), 6),
      repeatLayer(6, (index) => drawLine(`M-42 ${index * 13 - 44}h84`, color, 6)),
    ),
    drawPanel('M180-42H300L316 0L296 34H186Z', darkenColor(color, 0.3), 10),
    drawDisc([222, -4], 35, color),
    drawRing([222, -4], 22, darkenColor(color, 0.3), 3),
    drawDisc([286, 6], 19, color),
  ].join('');
}

function drawSwingarm(): string {
  return (
    drawLine('M118-40L150-132', AMBER, 15) +
    drawPanel('M-6-9L160-52L166-16L-4 10Z', SLATE, 5) +
    drawDisc([0, 0], 8, CHROME)
  );
}

export function createSportBike(paint: string, accent: string): Motorcycle {
  const fairing =
    'M368-226C420-236 486-200 524-160L506-138L432-130C380-112 358-50 366 14L354 58H140L156 24L246 8L232-66L300-150L372-176Z';
  const drawing = [
    drawWheels(drawCastWheel(accent)),
    drawSwingarm(),
    drawEngine(SLATE),
    drawLine('M480 0L384-206', AMBER, 17),
    drawPanel('M412-92Q470-134 540-98L480-92L462-44L444-52Z', paint, 3),
    drawLine('M330-160L190-116L166-26', GRAPHITE, 32),
    drawPanel('M10-180L170-150L160-100Z', GRAPHITE),
    drawDetailedShape(
      'M168-170C190-226 240-250 296-238L356-206L310-146L196-134Z',
      paint,
      drawShape('M160-160L260-186L360-190V-120H160Z', INK, 0.22),
      drawLine('M214-208Q250-234 296-224', '#FFFFFF', 7, 0.55),
    ),
    drawPanel('M-78-240L28-218L78-178L176-160L150-134L44-152Z', paint),
    drawShape('M-78-236L52-172L160-146L150-130L42-148Z', INK, 0.25),
    drawPanel('M34-216L84-190L174-180L176-162L76-176Z', INK),
    drawLine('M-50-208L-100-150', GRAPHITE, 8),
    drawShape('M362-222L350-272C400-270 446-238 470-204Z', WINDSCREEN, 0.85),
    drawDetailedShape(
      fairing,
      paint,
      drawShape('M220-40L400-168L530-176V-156L412-146L236 0Z', accent),
      drawShape('M130 22L370-8V60H130Z', INK, 0.75),
      drawPanel('M306-44L362-92L346-40Z', INK, 2),
      drawLine('M392-214Q440-212 474-190', '#FFFFFF', 6, 0.5),
    ),
    drawPanel('M470-180L512-160L502-150L462-164Z', CREAM, 2),
    drawLine('M372-214L334-218', INK, 12),
    drawLine('M170 40L100 22', STEEL, 15),
    drawPanel('M108 10L-6-56L-24-24L94 34Z', CHROME, 5),
    drawLine('M-8-54L-24-26', INK, 15),
  ].join('');
  return {
    drawing,
    pose: {
      hip: [104, -212],
      shoulder: [244, -316],
      elbow: [268, -238],
      hand: [342, -222],
      knee: [232, -148],
      ankle: [138, -62],
    },
  };
}

export function createNakedBike(paint: string, accent: string): Motorcycle {
  const drawing = [
    drawWheels(drawCastWheel(accent)),
    drawSwingarm(),
    drawEngine(STEEL),
    drawLine('M326-84C372-50 350 52 290 52H150', CHROME, 13),
    drawPanel('M160 36L56-10L40 24L150 60Z', GRAPHITE, 6),
    drawLine('M54-10L38 24', CHROME, 10),
    drawLine('M480 0L440-86', CHROME, 13),
    drawLine('M444-78L374-228', AMBER, 20),
    drawPanel('M416-94Q470-132 538-100L480-94L462-48L446-54Z', paint, 3),
    drawLine(
      'M376-194L186-128L166-24M366-150L250-84L186-128M250-84L268-152M250-84L170-60L40-166',
      accent,
      10,
    ),
    drawPanel('M-70-226L30-200L90-168L180-156L150-128L40-156Z', paint),
    drawPanel('M-34-226L46-214Q100-176 176-184L182-160L92-166L30-198Z', INK),
    drawLine('M-44-204L-98-146', GRAPHITE, 8),
    drawLine('M-74-226l16 7', RED, 10),
    drawDetailedShape(
      'M168-172C196-232 250-256 304-244L362-214L400-140L340-116L280-152L190-140Z',
      paint,
      drawShape('M160-160L280-192L410-150V-100H160Z', INK, 0.24),
      drawLine('M216-212Q254-240 300-230', '#FFFFFF', 7, 0.55),
      drawLine('M310-176L372-148', CREAM, 8),
    ),
    drawPanel('M402-236L440-220L464-172L440-152L414-180Z', paint),
    drawPanel('M446-204L462-172L446-162Z', CREAM, 3),
    drawLine('M376-228L366-258L332-264M364-260L372-304', INK, 9),
    drawEllipse([368, -310], [17, 10], INK),
  ].join('');
  return {
    drawing,
    pose: {
      hip: [112, -212],
      shoulder: [196, -362],
      elbow: [248, -288],
      hand: [334, -266],
      knee: [244, -160],
      ankle: [168, -48],
    },
  };
}

export function createAdventureBike(paint: string, accent: string): Motorcycle {
  const drawing = [
    drawWheels(drawKnobblyWheel()),
    drawSwingarm(),
    drawEngine(SLATE),
    drawPanel('M176 34H296L344-14L352 8L310 54H186Z', CHROME),
    drawLine('M480 0L440-100', CHROME, 13),
    drawLine('M446-86L376-258', AMBER, 19),
    drawLine('M180-140L166-24M170-70L10-176', STEEL, 11),
    drawPanel('M-64-214L190-184L170-124L60-150Z', accent),
    drawPanel('M-20-228L60-226Q120-194 190-212L196-184L100-176L-20-206Z', INK, 5),
    drawShape('M404-280L390-372Q432-350 452-262Z', WINDSCREEN, 0.85),
    drawDetailedShape(
      'M180-200C214-262 280-280 340-256L396-250L408-288L456-268L470-206L556-164L452-168L396-150L350-84L280-108L250-156L186-160Z',
      paint,
      drawShape('M250-150L360-226L470-232V-208L372-198L280-104Z', accent),
      drawShape('M300-100L392-176L560-172V-80Z', INK, 0.3),
      drawLine('M226-232Q270-262 320-250', '#FFFFFF', 7, 0.5),
    ),
    drawPanel('M446-258L458-256L466-216L446-222Z', CREAM, 3),
    drawLine('M384-150L366-60L300-20M366-60L272-96', STEEL, 8),
    drawLine('M374-258L360-296L324-300M356-298L358-344', INK, 9),
    drawEllipse([354, -350], [16, 11], INK),
    drawPanel('M-86-176H46V-84L26-62H-86Z', CHROME, 7),
    drawLine('M-90-150H50M-56-160v22M16-160v22', GRAPHITE, 6),
    drawLine('M-66-112H22M-66-92H10', STEEL, 4),
    drawLine('M-66-256H-4', darkenColor(AMBER, 0.08), 58),
    drawLine('M-58-284v56M-12-284v56', INK, 5),
  ].join('');
  return {
    drawing,
    pose: {
      hip: [122, -236],
      shoulder: [176, -398],
      elbow: [238, -322],
      hand: [326, -302],
      knee: [256, -178],
      ankle: [196, -46],
    },
  };
}

export function createClassicBike(paint: string): Motorcycle {
  const drawing = [
    drawWheels(drawSpokedWheel()),
    drawLine('M-112-40A119 119 0 0 1 76-92M392-80A119 119 0 0 1 548-98', paint, 13),
    drawEngine(CHROME),
    drawLine('M378-196L330 20Q324 44 296 44H170L140-150M0 0L164-16M-40-150H190', INK, 12),
    drawLine('M8-10L56-146', CHROME, 9),
    repeatLayer(7, (index) =>
      drawLine(`M${10 + index * 4.4} ${-46 - index * 12.5}l21 4`, GRAPHITE, 6),
    ),
    drawPanel('M92-136H186L176-76H128Z', darkenColor(paint, 0.15), 8),
    drawLine('M480 0L376-222', CHROME, 14),
    drawLine('M424-120L402-166', INK, 21),
    drawLine('M326-88C384-64 356 54 290 54H130', CHROME, 14),
    drawPanel('M150 48L-36 12L-42 40L146 60Z', CHROME),
    drawLine('M-34 36L140 57', STEEL, 5),
    drawDetailedShape(
      'M-46-152C-52-184-20-192 20-186L186-178V-152Z',
      LEATHER,
      repeatLayer(9, (index) => drawLine(`M${index * 22 - 10}-190v28`, INK, 2.5, 0.3)),
    ),
    drawDetailedShape(
      'M182-156C186-204 260-236 322-230C372-224 372-160 340-150Z',
      paint,
      drawShape('M170-170H380V-140H170Z', INK, 0.2),
      drawEllipse([292, -188], [44, 17], CREAM),
      drawLine('M226-202Q268-224 318-220', lightenColor(paint, 0.6), 6),
    ),
    drawLine('M388-198H420', INK, 12),
    drawShape('M452-232C398-230 398-168 452-166Z', CHROME),
    drawEllipse([452, -199], [10, 33], CREAM),
    drawLine('M378-222L366-252L346-256M364-254L372-296', CHROME, 8),
    drawLine('M348-256L322-256', INK, 12),
    drawDisc([372, -304], 14, CHROME),
    drawLine('M-78-102l-14 2', RED, 17),
  ].join('');
  return {
    drawing,
    pose: {
      hip: [104, -212],
      shoulder: [176, -368],
      elbow: [236, -290],
      hand: [328, -260],
      knee: [246, -168],
      ankle: [196, -40],
    },
  };
}
