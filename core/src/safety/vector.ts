export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const ZERO_VECTOR: Vector = { x: 0, y: 0, z: 0 };

export function addVectors(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function calculateMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function calculateDistance(a: Vector, b: Vector): number {
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

/** Returns 0 when either vector is zero. */
export function calculateAngleDeg(a: Vector, b: Vector): number {
  const magnitudeProduct = calculateMagnitude(a) * calculateMagnitude(b);
  if (magnitudeProduct === 0) return 0;
  const cosine = (a.x * b.x + a.y * b.y + a.z * b.z) / magnitudeProduct;
  return (Math.acos(Math.max(-1, Math.min(1, cosine))) * 180) / Math.PI;
}
