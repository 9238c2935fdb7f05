import { accountsApi } from '@rollbook/core/accounts/api';

export const access = [
  { endpoint: accountsApi.profile, own: true },
  { endpoint: accountsApi.update, own: true, input: () => ({ body: { language: 'en' } }) },
  // Knowing a member's id is not knowing her link.
  { endpoint: accountsApi.join, input: ({ teacher }) => ({ body: { token: teacher.memberId } }) },
];
