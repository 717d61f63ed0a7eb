import { buildRequirementDraft } from '@/tests/support/builders/requirement';

import { createRequirementEndpoint } from './endpoints';
import {
  REQUIREMENT_MAX_PHOTO_COUNT,
  REQUIREMENT_TEXT_MAX_LENGTH,
  REQUIREMENT_TEXT_MIN_LENGTH,
} from './requirement';

function isValidInput(fields: object): boolean {
  return createRequirementEndpoint.input.safeParse({ ...buildRequirementDraft(), ...fields })
    .success;
}

describe('the input of createRequirement', () => {
  it.each([REQUIREMENT_TEXT_MIN_LENGTH, REQUIREMENT_TEXT_MAX_LENGTH])(
    'accepts text of %d characters',
    (length) => {
      expect(isValidInput({ text: 'a'.repeat(length) })).toBe(true);
    },
  );

  it.each([
    ['padded short text', { text: ` ${'a'.repeat(REQUIREMENT_TEXT_MIN_LENGTH - 1)} ` }],
    ['text over the limit', { text: 'a'.repeat(REQUIREMENT_TEXT_MAX_LENGTH + 1) }],
    ['too many photos', { photoUrls: Array(REQUIREMENT_MAX_PHOTO_COUNT + 1).fill('photo.jpg') }],
    ['an expiry of 2 days', { expiryDays: 2 }],
    ['an ID with an underscore', { id: 'requirement_store' }],
    ['a server-written field', { replyCount: 3 }],
  ])('refuses %s', (_description, fields) => {
    expect(isValidInput(fields)).toBe(false);
  });
});
