import { readFileSync } from 'node:fs';

import { findNearestLocality, parseLocalities } from './locality';
import { searchLocalities } from './searchLocalities';

const localities = parseLocalities(readFileSync('assets/localities.tsv', 'utf8'));

describe('searchLocalities', () => {
  it.each([
    ['Bangalore', 'Bengaluru', 'IN'],
    ['Sao Paulo', 'São Paulo', 'BR'],
    ['  EDINBURGH ', 'Edinburgh', 'GB'],
    ['edinb', 'Edinburgh', 'GB'],
    ['Edinburgh, UK', 'Edinburgh', 'GB'],
    ['Bombay', 'Mumbai', 'IN'],
    ['मुंबई', 'Mumbai', 'IN'],
    ['Gurgaon', 'Gurugram', 'IN'],
    ['new york', 'New York City', 'US'],
    ['Saint Louis, Missouri', 'St. Louis', 'US'],
    ['Paris', 'Paris', 'FR'],
    ['Paris, Texas', 'Paris', 'US'],
    ['Lodz', 'Łódź', 'PL'],
  ])('finds "%s" as %s in %s', (text, name, countryCode) => {
    expect(searchLocalities(localities, text)[0]).toMatchObject({ name, countryCode });
  });

  it.each(['', ' , ', '|', 'Qqqq'])('finds nothing for "%s"', (text) => {
    expect(searchLocalities(localities, text)).toEqual([]);
  });
});

describe('findNearestLocality', () => {
  it('names a point after the nearest locality', () => {
    expect(findNearestLocality(localities, { lat: 12.975, lng: 77.6 })?.name).toBe('Bengaluru');
  });

  it('returns null in the open ocean', () => {
    expect(findNearestLocality(localities, { lat: -40, lng: -130 })).toBeNull();
  });
});
