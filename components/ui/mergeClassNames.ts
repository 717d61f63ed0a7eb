import { extendTailwindMerge } from 'tailwind-merge';

import { TEXT_SIZES } from '@/constants/theme';

/** Joins class names; where two conflict, the later one wins. */
export const mergeClassNames = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ['card', 'control'], spacing: ['touch', 'button'] },
    classGroups: { 'font-size': [{ text: Object.keys(TEXT_SIZES) }] },
  },
});
