import { AMBER, CHROME, CREAM, darkenColor, GRAPHITE, INK, RED, SLATE, STEEL } from './colors';
import {
  clipLayers,
  drawDisc,
  drawEllipse,
  drawGradient,
  drawLine,
  drawPanel,
  drawRing,
  drawShape,
  placeLayers,
  repeatLayer,
  repeatRadially,
  transformLayers,
} from './svg';
import { drawCastWheel } from './wheels';

export function drawExhaust(): string {
  const canister = 'M-150-70L250-104L280 0L240 96L-150 70Q-190 0-150-70Z';
  return transformLayers(
    'translate(10 40) rotate(-24)',
    drawLine('M-160 0H-250Q-300 0-330 40L-360 80', STEEL, 62),
    drawLine('M-160-12H-250Q-306-12-340 32L-368 70', CHROME, 18),
    drawLine('M-232-32V32', GRAPHITE, 16),
    drawLine('M300-10H366', STEEL, 64),
    drawEllipse([382, -10], [14, 27], INK),
    drawGradient(canister, STEEL, '#FFFFFF', CHROME, STEEL, SLATE),
    clipLayers(
      canister,
      drawShape('M-200-110H-96V110H-200Z', '#5560C8', 0.45),
      drawShape('M-96-110H-50V110H-96Z', AMBER, 0.35),
    ),
    drawPanel('M230-102L330-84L352-40L330 50L224 94L252 0Z', GRAPHITE, 7),
    drawLine('M40-140V82', GRAPHITE, 30),
    drawDisc([40, -136], 8, CHROME),
    drawPanel('M104-28L204-32L196 22H96Z', RED),
    drawLine('M118 6l20-20l12 18l30-20', CREAM, 7),
    repeatLayer(5, (index) =>
      drawDisc([226 - Math.abs(index - 2) * 10, index * 38 - 78], 5, SLATE),
    ),
  );
}

export function drawTyreOnRim(): string {
  return [
    repeatLayer(12, (index) => drawEllipse([index * 10 - 70, 10], [250, 310], GRAPHITE)),
    repeatLayer(17, (index) => {
      const angle = (index - 8) * 0.17;
      return drawLine(
        `M${-62 - Math.cos(angle) * 250} ${10 + Math.sin(angle) * 304}q44 0 84 ${-26 * Math.cos(angle)}`,
        INK,
        9,
      );
    }),
    transformLayers(
      'translate(56 10) scale(2.4 2.96)',
      drawDisc([0, 0], 80, SLATE),
      drawCastWheel(AMBER),
      drawLine('M-34-90A96 96 0 0 1 34-90M-34 90A96 96 0 0 0 34 90', CREAM, 3.5),
    ),
  ].join('');
}

export function drawTopBox(): string {
  return [
    drawPanel('M-220 270H200V306H-220Z', GRAPHITE, 8),
    drawLine('M-130-170V-214H110V-170', INK, 20),
    drawPanel('M-300-110L-210-180H310L220-110Z', '#F3F6F8', 10),
    drawPanel('M220-110L310-180V190L220 266Z', STEEL, 10),
    drawGradient('M-310-112H222V276H-310Z', '#F3F6F8', CHROME, '#B7C2CC'),
    repeatLayer(
      3,
      (index) =>
        drawLine(`M-230 ${100 + index * 46}H140`, STEEL, 12) +
        drawLine(`M-230 ${107 + index * 46}H140`, '#FFFFFF', 4),
    ),
    drawLine('M-306-14H222L316-86', INK, 13),
    drawPanel(
      'M-308-114h64v22l-42 42h-22ZM222-114h-64v22l42 42h22ZM-308 274h70v-26l-44-44h-26ZM222 274h-70v-26l44-44h26Z',
      GRAPHITE,
      7,
    ),
    drawPanel('M-80-48H-6V46H-80Z', GRAPHITE, 9),
    drawDisc([-43, 12], 16, CHROME),
    drawLine('M-43 5v14', INK, 5),
    drawLine('M-240 30h100M54 30h100', RED, 18),
  ].join('');
}

function drawSprocket(radius: number, toothCount: number): string {
  return [
    repeatRadially(
      toothCount,
      drawShape(`M-13 ${8 - radius}L-4 ${-18 - radius}h8L13 ${8 - radius}Z`, SLATE),
    ),
    repeatRadially(
      6,
      drawLine(`M0 ${-radius * 0.36}L${radius * 0.26} ${-radius * 0.78}`, GRAPHITE, radius * 0.17),
    ),
    drawRing([0, 0], radius * 0.86, SLATE, radius * 0.24),
    drawRing([0, 0], radius * 0.34, CHROME, radius * 0.22),
    repeatRadially(6, drawDisc([0, radius * 0.34], radius * 0.05, GRAPHITE)),
  ].join('');
}

export function drawChainKit(): string {
  const chainPath = 'M-94-219L288-96A100 100 0 0 1 288 96L-94 219A229 229 0 1 1-94-219Z';
  const drawLinks = (color: string, width: number, dashes: string): string =>
    `<g stroke-dasharray="${dashes}">${drawLine(chainPath, color, width)}</g>`;
  return transformLayers(
    'translate(16 20) rotate(-16)',
    placeLayers([-160, 0], 1, drawSprocket(212, 40)),
    placeLayers([258, 0], 1, drawSprocket(84, 16)),
    drawLine(chainPath, GRAPHITE, 20),
    drawLinks(AMBER, 27, '30 38'),
    drawLinks(darkenColor(AMBER, 0.6), 10, '0.1 29.9 0.1 37.9'),
  );
}

export function drawBrakeDisc(): string {
  return placeLayers(
    [-20, 20],
    1,
    drawRing([0, 0], 240, CHROME, 104),
    drawRing([0, 0], 290, STEEL, 5),
    repeatRadially(
      18,
      drawDisc([0, -268], 8, SLATE) +
        drawDisc([20, -240], 8, SLATE) +
        drawDisc([36, -210], 8, SLATE),
    ),
    repeatRadially(
      6,
      drawLine('M-24-76L0-186L52-66', darkenColor(AMBER, 0.1), 22) +
        drawDisc([0, -186], 19, GRAPHITE) +
        drawDisc([0, -186], 9, CHROME),
    ),
    drawRing([0, 0], 70, AMBER, 44),
    repeatRadially(6, drawDisc([0, 70], 9, GRAPHITE)),
    transformLayers(
      'rotate(52)',
      drawPanel('M-140-290Q0-350 140-290L110-200Q0-232-110-200Z', RED, 16),
      drawDisc([-56, -268], 32, darkenColor(RED)),
      drawDisc([56, -268], 32, darkenColor(RED)),
      drawDisc([-126, -282], 10, CHROME),
      drawDisc([126, -282], 10, CHROME),
    ),
  );
}
