import { setFollowEndpoint } from '@/domain/follows/follow';

import { defineCallable } from '../platform/callable';
import { setFollow } from './setFollow';

export const followFunctions = {
  setFollow: defineCallable(setFollowEndpoint, setFollow),
};
