import type { RecordedSample } from '../../test/fakes/motionSamples';

const REQUIRED_COLUMNS = ['time_ms', 'ax_g', 'ay_g', 'az_g'];

function splitCells(line: string): string[] {
  return line.split(',').map((cell) => cell.replaceAll('"', '').trim());
}

function parseRow(columns: string[], cells: string[], lineNumber: number): RecordedSample {
  function readOptionalNumber(column: string): number | null {
    const cell = cells[columns.indexOf(column)];
    if (!cell) return null;
    if (!Number.isFinite(Number(cell))) {
      throw new Error(`line ${lineNumber}: ${column} is "${cell}", which is not a number`);
    }
    return Number(cell);
  }

  function readNumber(column: string): number {
    const value = readOptionalNumber(column);
    if (value === null) throw new Error(`line ${lineNumber}: ${column} is empty`);
    return value;
  }

  return {
    timeMs: readNumber('time_ms'),
    accelerationG: { x: readNumber('ax_g'), y: readNumber('ay_g'), z: readNumber('az_g') },
    rotationRadS: {
      x: readOptionalNumber('gx_rad_s') ?? 0,
      y: readOptionalNumber('gy_rad_s') ?? 0,
      z: readOptionalNumber('gz_rad_s') ?? 0,
    },
    speedKmh: readOptionalNumber('speed_kmh'),
  };
}

/** The gyroscope and speed columns are optional, and an empty cell in them is unknown. */
export function parseMotionCsv(csv: string): RecordedSample[] {
  const [header = '', ...lines] = csv.split(/\r\n?|\n/);
  const columns = splitCells(header);
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`the comma-separated header lacks ${missingColumns.join(', ')}`);
  }
  return lines.flatMap((line, index) =>
    line.trim() ? [parseRow(columns, splitCells(line), index + 2)] : [],
  );
}
