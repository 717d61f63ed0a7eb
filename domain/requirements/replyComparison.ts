import type { Reply } from './reply';

export const REPLY_ORDERS = ['price', 'distance', 'newest'] as const;
export type ReplyOrder = (typeof REPLY_ORDERS)[number];

type LocatedReply = Reply & { distanceKm: number };

export interface ReplyMarks {
  isLowestPrice: boolean;
  isNearest: boolean;
}

function isAvailable(reply: Reply): boolean {
  return reply.availability !== 'out';
}

/** Prices in different currencies are not comparable, so each currency forms its own run. */
function comparePrices(first: Reply, second: Reply): number {
  if (first.price === null || second.price === null) {
    return Number(first.price === null) - Number(second.price === null);
  }
  return first.currency.localeCompare(second.currency) || first.price - second.price;
}

function compareReplies(first: LocatedReply, second: LocatedReply, order: ReplyOrder): number {
  if (order === 'newest') return second.createdAt - first.createdAt;
  return (
    Number(isAvailable(second)) - Number(isAvailable(first)) ||
    (order === 'price' ? comparePrices(first, second) : 0) ||
    first.distanceKm - second.distanceKm
  );
}

/** A value is marked only where it beats another, so a lone reply or a full tie has no mark. */
function isBestValue(value: number, values: number[]): boolean {
  return value === Math.min(...values) && value < Math.max(...values);
}

function getMarks(reply: LocatedReply, availableReplies: LocatedReply[]): ReplyMarks {
  if (!isAvailable(reply)) return { isLowestPrice: false, isNearest: false };
  const distances = availableReplies.map(({ distanceKm }) => distanceKm);
  const prices = availableReplies
    .filter(({ currency }) => currency === reply.currency)
    .flatMap(({ price }) => price ?? []);
  return {
    isLowestPrice: reply.price !== null && isBestValue(reply.price, prices),
    isNearest: isBestValue(reply.distanceKm, distances),
  };
}

/**
 * Sorts and marks replies. One that is out of stock is never marked, and comes last. A partial
 * list has no marks, because the best reply may be among the rest.
 */
export function rankReplies<T extends LocatedReply>(
  replies: T[],
  order: ReplyOrder,
  { isPartial = false } = {},
): (T & ReplyMarks)[] {
  const availableReplies = isPartial ? [] : replies.filter(isAvailable);
  return replies
    .map((reply) => ({ ...reply, ...getMarks(reply, availableReplies) }))
    .sort((first, second) => compareReplies(first, second, order));
}
