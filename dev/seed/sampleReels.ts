export interface SampleReel {
  storeId: string;
  /** A Fluent emoji, which also names the clip and its thumbnail. */
  emoji: string;
  /** The clip's background, at its centre and at its edge. */
  colors: [string, string];
  caption: string;
  /** The store's product or offer, by the end of its ID. */
  link?: `${'Product' | 'Offer'}${number}`;
}

/** Under dev/public. `scripts/generateSampleReels.ts` writes the files. */
export const SAMPLE_REEL_PATH = '/sample-reels';

/** Newest first. */
export const SAMPLE_REELS: SampleReel[] = [
  {
    storeId: 'strideSports',
    emoji: 'running-shoe',
    colors: ['#8FB4F2', '#24357F'],
    caption: 'The blue runners are back in every size from 6 to 11.',
    link: 'Product1',
  },
  {
    storeId: 'crumbAndCrust',
    emoji: 'shortcake',
    colors: ['#F0B263', '#A8431B'],
    caption: 'Strawberry shortcake just came out. Twelve slices, gone by four.',
    link: 'Product5',
  },
  {
    storeId: 'petalPost',
    emoji: 'bouquet',
    colors: ['#F8C9D6', '#A23663'],
    caption: 'This morning’s flowers, tied while you wait.',
  },
  {
    storeId: 'greenBasket',
    emoji: 'avocado',
    colors: ['#E6EFB0', '#3F7032'],
    caption: 'Coorg avocados are in, and ripe today.',
    link: 'Offer1',
  },
  {
    storeId: 'soundAlley',
    emoji: 'headphone',
    colors: ['#C3B4F5', '#3B2A86'],
    caption: 'Bring your own playlist and try them in our listening corner.',
    link: 'Product1',
  },
  {
    storeId: 'crumbAndCrust',
    emoji: 'croissant',
    colors: ['#FBE9C6', '#7A4A22'],
    caption: 'Three days, twenty-seven layers and a lot of butter.',
    link: 'Offer1',
  },
  {
    storeId: 'midnightSlice',
    emoji: 'pizza',
    colors: ['#F58B6B', '#7C1A16'],
    caption: 'The oven stays hot long after everyone else has shut.',
  },
  {
    storeId: 'indigoLoom',
    emoji: 'dress',
    colors: ['#F4DFC8', '#2C3C72'],
    caption:
      'Block-printed by hand in Bagru, stitched here in Indiranagar. No two come out quite the same, so come and see them in daylight before the weekend crowd does.',
    link: 'Product1',
  },
  {
    storeId: 'fernCorner',
    emoji: 'potted-plant',
    colors: ['#D5EBD3', '#17594A'],
    caption: 'Repotting is free on Sundays. Bring the plant, we have the soil.',
  },
  {
    storeId: 'crumbAndCrust',
    emoji: 'hot-beverage',
    colors: ['#DDB892', '#3E2415'],
    caption: 'We now open at seven, and the coffee is ready at five past.',
  },
];
