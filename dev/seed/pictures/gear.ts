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
} from './colors';
import {
  drawDetailedShape,
  drawDisc,
  drawLine,
  drawPanel,
  drawShape,
  placeLayers,
  repeatLayer,
  transformLayers,
} from './svg';

export function drawJacket(color: string, stripe: string): string {
  const half = [
    drawDetailedShape(
      'M150-228C220-210 246-130 266-30C284 50 286 130 280 210L208 216C204 130 196 60 170-20Z',
      darkenColor(color, 0.16),
      drawLine('M170-62L270-92', stripe, 20),
      drawLine('M180-30L276-60', stripe, 8),
      drawLine('M200 196L290 190', INK, 44, 0.4),
      repeatLayer(4, (index) => drawLine(`M236 ${20 + index * 16}l50-8`, INK, 4, 0.3)),
    ),
    drawDetailedShape(
      'M-1-236L70-262L168-224C190-150 176-70 168 0C160 80 160 160 168 250Q80 272-1 270Z',
      color,
      drawShape('M0-122L190-134V-92L0-80Z', stripe),
      drawShape('M0-68L190-80V-70L0-58Z', stripe),
      drawShape('M0 226Q90 228 180 206V280H0Z', INK, 0.35),
      drawShape('M140-60Q110 80 134 260H190V-60Z', INK, 0.15),
      repeatLayer(4, (index) =>
        drawLine(`M${84 - index * 3} ${-242 + index * 17}l96 36`, lightenColor(color), 4, 0.6),
      ),
    ),
    drawLine('M50-20H122M84 90L108 170', INK, 11, 0.6),
    drawLine('M50-20H122M84 90L108 170', CHROME, 4),
    drawPanel('M2-216L66-290L84-256L60-222L4-196Z', darkenColor(color, 0.35)),
  ];
  return [
    drawLine('M0-290V-322C40-330 34-376 0-374Q-22-372-24-352', CHROME, 8),
    drawPanel('M-66-290Q0-304 66-290L40-200H-40Z', INK),
    ...half,
    placeLayers([0, 0], -1, ...half),
    drawLine('M0-204V266', INK, 14),
    drawLine('M0-204V266', CHROME, 5),
    drawLine('M0-176v26', CHROME, 13),
  ].join('');
}

export function drawGloves(): string {
  const fingers = ['M-70-60L-90-190', 'M-22-70L-30-246', 'M26-70L30-266', 'M72-60L88-236'];
  const glove = [
    drawLine('M80 70L140 0L166-66', GRAPHITE, 56),
    ...fingers.map((path) => drawLine(path, GRAPHITE, 50) + drawLine(path, SLATE, 26, 0.5)),
    drawLine('M-82-136l-2-16M-26-164l-1-22M28-176l1-22M81-160l2-20', RED, 24),
    drawDetailedShape(
      'M-98-80H100C116 0 108 70 84 126L108 270Q0 300-108 270L-82 126C-104 60-106-10-98-80Z',
      GRAPHITE,
      drawShape('M-110 60L120-6V40L-110 96Z', CREAM),
      drawShape('M-120 214H120V250H-120Z', RED),
    ),
    drawPanel('M-82-70Q0-100 86-76L84-30Q0-46-78-20Z', INK, 9),
    repeatLayer(4, (index) =>
      drawDisc([index * 42 - 61, -52 - Math.sin(index * 0.85) * 12], 14, SLATE),
    ),
    drawLine('M-82 146H84', INK, 36),
    drawLine('M20 146H66', AMBER, 12),
  ];
  return (
    transformLayers('translate(-190 10) rotate(-9)', ...glove) +
    transformLayers('translate(190 10) rotate(9) scale(-1 1)', ...glove)
  );
}

export function drawBoots(): string {
  const drawBoot = (color: string): string =>
    [
      drawDetailedShape(
        'M-150-270L40-290C30-180 24-80 50 10C90 80 180 100 236 124Q276 150 268 210H-150C-170 140-140 70-136 10Z',
        color,
        drawShape(
          'M-160-280L50-300V-244L-160-224ZM-170 90Q-50 90-40 220H-170ZM170 90Q140 150 156 220H290V90Z',
          INK,
          0.3,
        ),
        repeatLayer(4, (index) =>
          drawLine(`M${10 + index * 20} ${40 + index * 16}l40-36`, INK, 7, 0.35),
        ),
        drawLine('M-112-200Q-100-90-108 0', '#FFFFFF', 10, 0.18),
        drawLine('M-150-150L40-166M-150-60L40-72', INK, 28, 0.7),
      ),
      drawLine('M-40-178h36v38h-36ZM-40-86h36v38h-36Z', CHROME, 7),
      drawDisc([-62, 44], 30, darkenColor(color)),
      drawPanel('M-154 208H272V236H10L-30 226V246H-154Z', INK, 6),
      drawLine('M-150 206H268', AMBER, 4),
    ].join('');
  return (
    placeLayers([50, 30], 1, drawBoot(darkenColor(LEATHER))) +
    placeLayers([-130, 70], 1, drawBoot(LEATHER))
  );
}
