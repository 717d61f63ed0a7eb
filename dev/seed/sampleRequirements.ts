import type { Availability } from '@/domain/products/availability';
import type { Requirement, RequirementDraft } from '@/domain/requirements/requirement';

type SampleReply = [storeId: string, price: number | null, Availability, message: string];

export interface SampleRequirement
  extends
    Pick<RequirementDraft, 'id' | 'text' | 'category'>,
    Partial<Pick<RequirementDraft, 'storeId' | 'expiryDays'>> {
  /** The store whose owner asks. Without it, the shopper's test login does. */
  authorStoreId?: string;
  ageHours: number;
  emoji?: string;
  replies?: SampleReply[];
  /** Applied after the replies. */
  finalState?: Partial<Pick<Requirement, 'status' | 'moderationStatus' | 'moderationReason'>>;
}

export const SAMPLE_REQUIREMENTS: SampleRequirement[] = [
  {
    id: 'headphones',
    text: 'Noise-cancelling headphones, over-ear, under ₹8,000. Need them by Friday.',
    category: 'electronics',
    ageHours: 1,
    replies: [
      ['gameGrid', null, 'out', 'Sold out today. A new lot comes on Monday.'],
      ['voltElectronics', 7450, 'limited', 'One left in silver, with a year of warranty.'],
      [
        'soundAlley',
        6990,
        'in_stock',
        'Have two in black. Come and try them, I can hold one until tomorrow.',
      ],
    ],
  },
  {
    id: 'chocolateCake',
    text: 'Eggless chocolate cake, 1 kg, for this evening?',
    category: 'food',
    ageHours: 0.15,
    expiryDays: 1,
  },
  {
    id: 'hikingBoots',
    text: 'Do you have boots like these in size 7? Waterproof if possible.',
    category: 'fashion',
    storeId: 'peakOutdoor',
    ageHours: 5,
    expiryDays: 7,
    emoji: 'hiking-boot',
  },
  {
    id: 'leakingTap',
    text: 'Kitchen tap has been dripping for a week. Can someone come on Saturday morning?',
    category: 'professional_services',
    ageHours: 50,
    replies: [['tapAndPipe', 350, 'in_stock', 'We can be there at 10. Parts are extra.']],
    finalState: { status: 'closed' },
  },
  {
    id: 'filmCamera',
    text: 'A second-hand 35 mm film camera in working order.',
    category: 'electronics',
    ageHours: 120,
    finalState: { status: 'expired' },
  },
  {
    id: 'referralLink',
    text: 'Join my discount club and get 90% off everything!',
    category: 'specific_products',
    ageHours: 140,
    expiryDays: 7,
    finalState: { moderationStatus: 'hidden', moderationReason: 'spam' },
  },
  {
    id: 'officeCupcakes',
    authorStoreId: 'ledgerAndCo',
    text: 'Two dozen cupcakes for an office party on Thursday, decorated like this.',
    category: 'food',
    storeId: 'crumbAndCrust',
    ageHours: 3,
    emoji: 'cupcake',
  },
  {
    id: 'glutenFreeSnacks',
    authorStoreId: 'gameGrid',
    text: 'Any gluten-free snacks for a tournament of 20 people?',
    category: 'food',
    ageHours: 9,
  },
  {
    id: 'weeklyBread',
    authorStoreId: 'fernCorner',
    text: 'Sourdough delivered every Saturday, two loaves.',
    category: 'food',
    ageHours: 26,
    expiryDays: 7,
    replies: [['crumbAndCrust', 480, 'in_stock', 'Happy to. We deliver between 8 and 9.']],
  },
  {
    id: 'applePies',
    authorStoreId: 'sharpCuts',
    text: 'Three apple pies for Sunday lunch.',
    category: 'food',
    ageHours: 150,
    replies: [['crumbAndCrust', 1500, 'limited', 'We can bake them to order by 11.']],
    finalState: { status: 'closed' },
  },
];
