import { createMemoryRowStorage } from '../../test/memory-storage.ts';
import { readMigratedRows } from './row-migrations.ts';

const createCounter = () => [{ table: 'counter', id: 'a', json: '1' }];
const appendZero = (rows) =>
  rows.filter((row) => row.table === 'counter').map((row) => ({ ...row, json: `${row.json}0` }));

it('runs each pending migration once', () => {
  const rowStorage = createMemoryRowStorage();
  readMigratedRows(rowStorage, [createCounter]);
  readMigratedRows(rowStorage, [createCounter, appendZero]);

  expect(readMigratedRows(rowStorage, [createCounter, appendZero])).toContainEqual({
    table: 'counter',
    id: 'a',
    json: '10',
  });
});

it('refuses the data of a newer release', () => {
  const rowStorage = createMemoryRowStorage();
  readMigratedRows(rowStorage, [createCounter, appendZero]);

  expect(() => readMigratedRows(rowStorage, [createCounter])).toThrow(
    'formatVersion must be at most 1, received 2',
  );
});
