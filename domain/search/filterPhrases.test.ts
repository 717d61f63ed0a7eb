import { parseFilterPhrases } from './filterPhrases';

describe('parseFilterPhrases', () => {
  it.each(['cafe open now', 'Pharmacy OPEN right now?', 'bakery still open'])(
    'turns on isOpenNow for "%s"',
    (text) => {
      expect(parseFilterPhrases(text)).toEqual({ isOpenNow: true, isInStock: false });
    },
  );

  it.each(['iphone 15 in stock', 'In-stock mugs'])('turns on isInStock for "%s"', (text) => {
    expect(parseFilterPhrases(text)).toEqual({ isOpenNow: false, isInStock: true });
  });

  it.each(['open toe sandals', 'thin stockings', 'pumpkin stock', 'cake right now'])(
    'turns on no filter for "%s"',
    (text) => {
      expect(parseFilterPhrases(text)).toEqual({ isOpenNow: false, isInStock: false });
    },
  );
});
