type ControlPoint = [lat: number, lng: number, elevationM: number];

/** A sketch of a well-known ride: a few rough control points, with generated bends between them. */
export interface Road {
  name: string;
  controlPoints: ControlPoint[];
  /** How far the generated bends swing from the line through the control points. */
  bendAmplitudeM: number;
  cruiseSpeedKmh: number;
}

export const ROADS = {
  haiVan: {
    name: 'Hai Van Pass',
    controlPoints: [
      [16.128, 108.121, 8],
      [16.152, 108.131, 150],
      [16.172, 108.141, 340],
      [16.188, 108.131, 496],
      [16.204, 108.112, 290],
      [16.222, 108.094, 70],
      [16.233, 108.083, 6],
    ],
    bendAmplitudeM: 190,
    cruiseSpeedKmh: 42,
  },
  sonTra: {
    name: 'Son Tra at sunrise',
    controlPoints: [
      [16.08, 108.247, 4],
      [16.1, 108.268, 60],
      [16.108, 108.3, 140],
      [16.127, 108.305, 380],
      [16.124, 108.276, 620],
      [16.134, 108.245, 420],
      [16.11, 108.232, 12],
    ],
    bendAmplitudeM: 150,
    cruiseSpeedKmh: 34,
  },
  lagoon: {
    name: 'Lagoon run',
    controlPoints: [
      [16.24, 108.07, 5],
      [16.275, 107.99, 45],
      [16.27, 107.9, 12],
      [16.34, 107.91, 30],
      [16.42, 107.81, 6],
      [16.5, 107.72, 4],
    ],
    bendAmplitudeM: 60,
    cruiseSpeedKmh: 55,
  },
  hoiAn: {
    name: 'Coast road to Hoi An',
    controlPoints: [
      [16.06, 108.245, 4],
      [16.0, 108.268, 9],
      [15.94, 108.305, 6],
      [15.905, 108.345, 4],
      [15.88, 108.33, 3],
    ],
    bendAmplitudeM: 8,
    cruiseSpeedKmh: 48,
  },
  baNa: {
    name: 'Ba Na hill climb',
    controlPoints: [
      [16.03, 108.09, 30],
      [16.025, 108.04, 140],
      [16.01, 108.015, 780],
      [15.997, 107.992, 1400],
    ],
    bendAmplitudeM: 420,
    cruiseSpeedKmh: 30,
  },
  hoaBac: {
    name: 'Hoa Bac valley',
    controlPoints: [
      [16.105, 108.085, 8],
      [16.135, 108.045, 40],
      [16.125, 107.98, 90],
      [16.14, 107.92, 260],
    ],
    bendAmplitudeM: 120,
    cruiseSpeedKmh: 33,
  },
  samoeng: {
    name: 'Samoeng Loop',
    controlPoints: [
      [18.74, 98.93, 320],
      [18.77, 98.84, 700],
      [18.85, 98.76, 1120],
      [18.89, 98.83, 800],
      [18.91, 98.93, 340],
    ],
    bendAmplitudeM: 170,
    cruiseSpeedKmh: 50,
  },
  kelok44: {
    name: 'Kelok 44',
    controlPoints: [
      [-0.305, 100.226, 470],
      [-0.296, 100.243, 900],
      [-0.284, 100.262, 1120],
      [-0.3, 100.31, 980],
      [-0.31, 100.36, 920],
    ],
    bendAmplitudeM: 240,
    cruiseSpeedKmh: 32,
  },
  marilaque: {
    name: 'Marilaque Highway',
    controlPoints: [
      [14.625, 121.2, 190],
      [14.61, 121.29, 420],
      [14.56, 121.36, 560],
      [14.52, 121.45, 480],
      [14.6, 121.53, 620],
    ],
    bendAmplitudeM: 120,
    cruiseSpeedKmh: 56,
  },
  fraser: {
    name: 'Bukit Fraser',
    controlPoints: [
      [3.565, 101.66, 70],
      [3.59, 101.735, 280],
      [3.65, 101.745, 620],
      [3.69, 101.75, 860],
      [3.713, 101.737, 1260],
    ],
    bendAmplitudeM: 160,
    cruiseSpeedKmh: 44,
  },
} satisfies Record<string, Road>;
