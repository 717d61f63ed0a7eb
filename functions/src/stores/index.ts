import { createStoreEndpoint } from '@/domain/stores/endpoints';

import { defineCallable } from '../platform/callable';
import { createStore } from './createStore';

export const storeFunctions = {
  createStore: defineCallable(createStoreEndpoint, createStore),
};
