import { buildNewUser, type User } from '@/domain/users/user';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...buildNewUser({
      id: 'shopper',
      displayName: 'Asha Rao',
      billCode: 'K7M4XQ',
      createdAt: Date.now(),
    }),
    ...overrides,
  };
}
