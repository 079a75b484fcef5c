import { createSqliteAccountStorage } from './sqlite-account-storage.ts';

// Runs the adapter's SQL on a real SQLite, behind the part of the expo-sqlite API that it calls.
jest.mock('expo-sqlite', () => ({
  deleteDatabaseSync: jest.fn(),
  openDatabaseSync() {
    const database = new (process.getBuiltinModule('node:sqlite').DatabaseSync)(':memory:');
    return {
      execSync: (source) => database.exec(source),
      runSync: (source, ...parameters) => database.prepare(source).run(...parameters),
      getAllSync: (source, ...parameters) => database.prepare(source).all(...parameters),
      closeSync: () => database.close(),
      withTransactionSync(runTask) {
        database.exec('begin');
        try {
          runTask();
          database.exec('commit');
        } catch (error) {
          database.exec('rollback');
          throw error;
        }
      },
    };
  },
}));

const row = { table: 'round', id: 'a', json: `{"name":"O'Neil"}` };

it('reads the latest value of a row', () => {
  const rowStorage = createSqliteAccountStorage().openRowStorage('user');

  rowStorage.writeRows([{ ...row, json: '1' }, row]);

  expect(rowStorage.readRows()).toEqual([row]);
});

it.each([
  [{ table: 'round' }, ['a', 'b']],
  [{ table: 'round', id: 'b' }, ['b']],
  [{ table: 'round', id: 'c' }, []],
])('reads the rows that match %j', (filter, expectedIds) => {
  const rowStorage = createSqliteAccountStorage().openRowStorage('user');

  rowStorage.writeRows([row, { ...row, id: 'b' }, { ...row, table: 'bag', id: 'c' }]);

  expect(rowStorage.readRows(filter).map(({ id }) => id)).toEqual(expectedIds);
});

it('deletes a row whose json is null', () => {
  const rowStorage = createSqliteAccountStorage().openRowStorage('user');

  rowStorage.writeRows([row, { ...row, json: null }]);

  expect(rowStorage.readRows()).toEqual([]);
});

it('stores no change of a failed transaction', () => {
  const rowStorage = createSqliteAccountStorage().openRowStorage('user');

  expect(() => rowStorage.writeRows([row, { ...row, id: null }])).toThrow();
  expect(rowStorage.readRows()).toEqual([]);
});

it('keeps accounts apart', () => {
  const accountStorage = createSqliteAccountStorage();

  accountStorage.openRowStorage('first').writeRows([row]);

  expect(accountStorage.openRowStorage('second').readRows()).toEqual([]);
});
