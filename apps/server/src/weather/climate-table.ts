import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import { getItemAt } from '@golf/domain/primitives';

/**
 * Typical weather per station, month and hour, derived from TMY3 (DOE/NREL/Alliance), CWEC 2016 (Environment
 * and Climate Change Canada) and TMYx (Lawrie and Crawley). TMYx has no published license: see docs/game-plans.md.
 */
export const CLIMATE_TABLE_URL = new URL('./climate-table.bin.br', import.meta.url);

/** Local standard time. */
export const FIRST_HOUR = 5;
export const HOURS_PER_DAY = 17;
const MONTH_COUNT = 12;

/** The file holds these columns one after another, with one byte per row: `(value + offset) / step`. */
const COLUMNS = [
  { name: 'temp_f', offset: 60, step: 1 },
  { name: 'windspeed_mph', offset: 0, step: 1 },
  { name: 'winddir_deg', offset: 0, step: 10 },
  { name: 'winddir_share_pct', offset: 0, step: 1 },
  { name: 'precipprob_pct', offset: 1, step: 1 },
  { name: 'sky_cover_pct', offset: 0, step: 1 },
] as const;

type ColumnName = (typeof COLUMNS)[number]['name'];

/** Stands for a missing `precipprob_pct`. No other column has gaps. */
export const MISSING_VALUE = -1;

type ClimateTable = (rowIndex: number, columnName: ColumnName) => number;

/** `stationId` and `month` count from 1. */
export function getRowIndex(stationId: number, month: number, hour: number): number {
  return ((stationId - 1) * MONTH_COUNT + month - 1) * HOURS_PER_DAY + hour - FIRST_HOUR;
}

export function encodeClimateTable(getValue: ClimateTable, rowCount: number): Buffer {
  const columns = COLUMNS.map(({ name, offset, step }) =>
    Uint8Array.from({ length: rowCount }, (_item, rowIndex) => (getValue(rowIndex, name) + offset) / step),
  );
  return brotliCompressSync(Buffer.concat(columns));
}

export function decodeClimateTable(compressedBytes: Buffer): ClimateTable {
  const bytes = brotliDecompressSync(compressedBytes);
  const rowCount = bytes.length / COLUMNS.length;
  return (rowIndex, columnName) => {
    const columnIndex = COLUMNS.findIndex(({ name }) => name === columnName);
    const { offset, step } = getItemAt(COLUMNS, columnIndex);
    return bytes.readUInt8(columnIndex * rowCount + rowIndex) * step - offset;
  };
}
