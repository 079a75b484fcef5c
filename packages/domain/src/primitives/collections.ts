/** Returns `items[index]`, for callers that know the index is in range. */
export function getItemAt<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined)
    throw new RangeError(`index must be between 0 and ${items.length - 1}, received ${index}`);
  return item;
}

/** Compares by code unit. It orders instants, calendar dates and ids, and is far cheaper than `localeCompare`. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
