import { readFileSync, writeFileSync } from 'node:fs';

import { getItemAt } from '@golf/domain/primitives';
import {
  CLIMATE_TABLE_URL,
  encodeClimateTable,
  getRowIndex,
  MISSING_VALUE,
} from '@golf/server/src/weather/climate-table';

// Rebuilds the bundled climate table from a numeric CSV file, whose columns docs/game-plans.md lists.
const csvPath = process.argv[2];
if (!csvPath) {
  console.error('Usage: node scripts/pack-climate-table.ts FILE');
  process.exit(2);
}

const [header = [], ...rows] = readFileSync(csvPath, 'utf8')
  .trim()
  .split(/\r?\n/)
  .map((line) => line.split(','));

function getValue(rowIndex: number, columnName: string): number {
  const text = getItemAt(getItemAt(rows, rowIndex), header.indexOf(columnName));
  return text === '' ? MISSING_VALUE : Number(text);
}

for (const index of rows.keys()) {
  const expectedIndex = getRowIndex(
    getValue(index, 'station_id'),
    getValue(index, 'month'),
    getValue(index, 'hour'),
  );
  if (expectedIndex !== index)
    throw new Error(`row ${index} must be at index ${expectedIndex}: sort by station_id, month and hour`);
}
writeFileSync(CLIMATE_TABLE_URL, encodeClimateTable(getValue, rows.length));
