import type { RecordedSample } from '../../test/fakes/motionSamples';

const REQUIRED_COLUMNS = ['time_ms', 'ax_g', 'ay_g', 'az_g'];

function splitCells(line: string): string[] {
  return line.split(/[,;\t]/).map((cell) => cell.replaceAll('"', '').trim());
}

function parseRow(columns: string[], cells: string[], lineNumber: number): RecordedSample {
  // A comma inside a number would otherwise shift every later cell by one column.
  if (cells.length > columns.length) {
    throw new Error(
      `line ${lineNumber}: ${cells.length} cells for ${columns.length} columns; numbers must have no commas`,
    );
  }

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
  const columns = splitCells(header.toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`line 1: the header lacks ${missingColumns.join(', ')}`);
  }
  const samples = lines
    .map(splitCells)
    .flatMap((cells, index) => (cells.some(Boolean) ? [parseRow(columns, cells, index + 2)] : []));
  if (samples.length === 0) throw new Error('the file has no samples');
  return samples;
}
