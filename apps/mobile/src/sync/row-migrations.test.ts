import { createMemoryRowStorage } from '../../test/memory-storage.ts';
import { migrateRowStorage } from './row-migrations.ts';

const createCounter = () => [{ table: 'counter', id: 'a', json: '1' }];
const appendZero = (rows) =>
  rows.filter((row) => row.table === 'counter').map((row) => ({ ...row, json: `${row.json}0` }));

it('runs each pending migration once', () => {
  const rowStorage = createMemoryRowStorage();
  migrateRowStorage(rowStorage, [createCounter]);
  migrateRowStorage(rowStorage, [createCounter, appendZero]);

  migrateRowStorage(rowStorage, [createCounter, appendZero]);

  expect(rowStorage.readRows({ table: 'counter' })).toEqual([{ table: 'counter', id: 'a', json: '10' }]);
});

it('refuses the data of a newer release', () => {
  const rowStorage = createMemoryRowStorage();
  migrateRowStorage(rowStorage, [createCounter, appendZero]);

  expect(() => migrateRowStorage(rowStorage, [createCounter])).toThrow(
    'formatVersion must be at most 1, received 2',
  );
});
