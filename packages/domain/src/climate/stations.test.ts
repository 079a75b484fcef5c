import { describe, expect, it } from 'vitest';

import { findNearestTown, searchTowns } from './stations.ts';

describe('searchTowns', () => {
  it.each([
    ['  PHOEN', 'Phoenix', 'Arizona, USA'],
    ['portland, maine', 'Portland', 'Maine, USA'],
    ['Zürich', 'Zurich', 'Switzerland'],
    ['Saint Louis', 'St Louis', 'Missouri, USA'],
    ["st. john's", 'St John’s', 'Newfoundland and Labrador, Canada'],
    ['new york', 'New York', 'New York, USA'],
  ])('ranks the intended town first for "%s"', (query, name, region) => {
    expect(searchTowns(query)[0]).toMatchObject({ name, region });
  });

  it('returns nothing for a blank query', () => {
    expect(searchTowns(' ')).toEqual([]);
  });
});

describe('findNearestTown', () => {
  it('finds Edinburgh for North Berwick', () => {
    expect(findNearestTown({ latitude: 56.06, longitude: -2.73 })?.name).toBe('Edinburgh');
  });

  it('finds nothing for Adelaide, which is over 250 km from every station', () => {
    expect(findNearestTown({ latitude: -34.93, longitude: 138.6 })).toBeNull();
  });
});
