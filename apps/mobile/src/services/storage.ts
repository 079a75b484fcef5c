import type { Session } from '@golf/domain/api';

export interface StoredRow {
  table: string;
  id: string;
  json: string;
}

/** A null `json` deletes the row. */
export interface RowChange extends Omit<StoredRow, 'json'> {
  json: string | null;
}

export interface RowFilter {
  table: string;
  id?: string;
}

export interface RowStorage {
  /** Returns the rows that match `filter`, or every row without one. */
  readRows(filter?: RowFilter): StoredRow[];
  /** Applies `changes` in order in one durable transaction, or throws and applies none. */
  writeRows(changes: readonly RowChange[]): void;
}

/** Keeps each account's rows apart. */
export interface AccountStorage {
  openRowStorage(userId: string): RowStorage;
  deleteRowStorage(userId: string): void;
}

export interface SessionStorage {
  readSession(): Session | null;
  writeSession(session: Session | null): void;
}
