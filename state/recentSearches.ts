import * as z from 'zod';

import { defineAccountValue } from './accountValues';

/** The user's latest search texts, newest first. They stay on the device. */
export const recentSearches = defineAccountValue('recentSearches', z.array(z.string()), []);
