const BASE83_DIGITS =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz#$%*+,-.:;=?@[]^_{|}~';
const COMPONENTS_PER_AXIS = 3;
const CHANNELS = [0, 1, 2];

function encodeBase83(value: number, digitCount: number): string {
  return Array.from({ length: digitCount }, (_, index) =>
    BASE83_DIGITS.charAt(Math.floor(value / 83 ** (digitCount - 1 - index)) % 83),
  ).join('');
}

function convertSrgbToLinear(byte: number): number {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function convertLinearToSrgb(value: number): number {
  const encoded = value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055;
  return Math.round(encoded * 255);
}

function quantizeValue(value: number, maximum: number): number {
  return Math.max(0, Math.min(maximum, Math.floor(value)));
}

function packChannels(channels: number[], base: number): number {
  return channels.reduce((packed, channel) => packed * base + channel, 0);
}

/** Returns one cosine coefficient per channel. Index 0 is the average colour. */
function calculateComponent(pixels: Buffer, sidePx: number, index: number): number[] {
  const xFrequency = (Math.PI * (index % COMPONENTS_PER_AXIS)) / sidePx;
  const yFrequency = (Math.PI * Math.floor(index / COMPONENTS_PER_AXIS)) / sidePx;
  const pixelCount = sidePx ** 2;
  return CHANNELS.map((channel) => {
    let sum = 0;
    for (let pixel = 0; pixel < pixelCount; pixel++) {
      const basis =
        Math.cos(xFrequency * (pixel % sidePx)) * Math.cos(yFrequency * Math.floor(pixel / sidePx));
      sum += basis * convertSrgbToLinear(pixels.readUInt8(pixel * CHANNELS.length + channel));
    }
    return (sum * (index === 0 ? 1 : 2)) / pixelCount;
  });
}

/** Encodes a square of RGB `pixels` in the BlurHash format, which expo-image draws natively. */
export function encodeBlurhash(pixels: Buffer, sidePx: number): string {
  const average = calculateComponent(pixels, sidePx, 0);
  const details = Array.from({ length: COMPONENTS_PER_AXIS ** 2 - 1 }, (_, index) =>
    calculateComponent(pixels, sidePx, index + 1),
  );
  const amplitudeLevel = quantizeValue(Math.max(...details.flat().map(Math.abs)) * 166 - 0.5, 82);
  const amplitude = (amplitudeLevel + 1) / 166;
  const quantizeDetail = (value: number): number =>
    quantizeValue(Math.sign(value) * Math.sqrt(Math.abs(value) / amplitude) * 9 + 9.5, 18);

  return [
    encodeBase83((COMPONENTS_PER_AXIS - 1) * 10, 1),
    encodeBase83(amplitudeLevel, 1),
    encodeBase83(packChannels(average.map(convertLinearToSrgb), 256), 4),
    ...details.map((detail) => encodeBase83(packChannels(detail.map(quantizeDetail), 19), 2)),
  ].join('');
}
