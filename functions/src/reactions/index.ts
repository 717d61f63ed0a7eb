import { setReactionEndpoint } from '@/domain/reactions/reaction';

import { defineCallable } from '../platform/callable';
import { setReaction } from './setReaction';

export const reactionFunctions = {
  setReaction: defineCallable(setReactionEndpoint, setReaction),
};
