import { parseStoresCsv } from './parseStoresCsv';

const HEADER = 'name,category,lat,lng,address,opening_hours,phone';

describe('parseStoresCsv', () => {
  it('reads a row with quoted commas, a byte order mark and CRLF line ends', () => {
    const row = 'Loaf,bakery,55.9,-3.2,"8, High St","Mo,We 09:00-17:00",0131 228 3565';

    const { stores } = parseStoresCsv(`\uFEFF${HEADER}\r\n${row}\r\n`);

    expect(stores).toEqual([
      {
        rowNumber: 2,
        name: 'Loaf',
        category: 'food',
        lat: 55.9,
        lng: -3.2,
        address: '8, High St',
        hours: 'Mo,We 09:00-17:00',
        phoneText: '0131 228 3565',
      },
    ]);
  });

  it.each([
    ['hairdresser', 'professional_services'],
    ['home_essentials', 'home_essentials'],
    ['bookmaker', 'specific_products'],
    ['', 'specific_products'],
  ])('maps the shop type %j to %s', (shopType, category) => {
    const { stores } = parseStoresCsv(`${HEADER}\nShop,${shopType},55.9,-3.2,,,`);

    expect(stores[0]?.category).toBe(category);
  });

  it('reports each invalid row by its number and column, counting blank rows', () => {
    const rows = ['Good,gift,1,2,,,', '', 'Blank,gift,,2,,,', 'Far,gift,1,200,,,', ',gift,1,2,,,'];

    const { errors } = parseStoresCsv([HEADER, ...rows].join('\n'));

    expect(errors).toEqual([
      { rowNumber: 4, message: expect.stringMatching(/^lat:/) },
      { rowNumber: 5, message: expect.stringMatching(/^lng:/) },
      { rowNumber: 6, message: expect.stringMatching(/^name:/) },
    ]);
  });

  it('reports a row with more fields than the header', () => {
    const { errors } = parseStoresCsv(`${HEADER}\nLoaf,bakery,55.9,-3.2,8, High St,24/7,`);

    expect(errors).toEqual([{ rowNumber: 2, message: expect.stringMatching(/Too many fields/) }]);
  });

  it('names the columns that the header lacks', () => {
    expect(() => parseStoresCsv('name,category\nLoaf,bakery')).toThrow('lat, lng');
  });
});
