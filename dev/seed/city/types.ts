/** `emoji` is a name in the Fluent emoji set. A price of `null` is left for the shopper to ask. */
export type SampleProduct = [
  emoji: string,
  title: string,
  price: number | null,
  description: string,
];

/** The offer's period is in hours from the time of seeding. */
export type SampleOffer = [
  emoji: string,
  discountText: string,
  title: string,
  startHours: number,
  endHours: number,
];

export interface SampleStore {
  id: string;
  name: string;
  description: string;
  address: string;
  /** Kilometres north and east of the city's centre. */
  offsetKm: [north: number, east: number];
  hours: string;
  /** The first three products also make the cover. */
  products: [SampleProduct, SampleProduct, SampleProduct, ...SampleProduct[]];
  offers?: SampleOffer[];
}
