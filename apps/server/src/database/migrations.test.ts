import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, it } from 'vitest';

import { DRIZZLE_OPTIONS } from './database.ts';

it('has a migration for every change to a table or enum', async () => {
  const snapshotPaths = globSync(join(import.meta.dirname, '../../migrations/meta/*_snapshot.json')).sort();
  const migratedSnapshot = JSON.parse(readFileSync(snapshotPaths.at(-1), 'utf8'));
  const definitions = Object.assign(
    {},
    ...Object.values(import.meta.glob('../*/tables.ts', { eager: true })),
  );

  const declaredSnapshot = generateDrizzleJson(
    definitions,
    migratedSnapshot.id,
    undefined,
    DRIZZLE_OPTIONS.casing,
  );

  expect(await generateMigration(migratedSnapshot, declaredSnapshot)).toEqual([]);
});
