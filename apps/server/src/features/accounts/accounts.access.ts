import { accountsApi } from '@rollbook/core/accounts/api';

export const access = [
  { endpoint: accountsApi.profile, own: true },
  { endpoint: accountsApi.update, own: true, input: () => ({ body: { language: 'en' } }) },
  { endpoint: accountsApi.identity, own: true },
  {
    endpoint: accountsApi.connectIdentity,
    input: ({ teacher }) => ({ body: { attempt: teacher.userId, answer: 'x' } }),
  },
  // Knowing a member's id is not knowing her link.
  { endpoint: accountsApi.join, input: ({ teacher }) => ({ body: { token: teacher.memberId } }) },
];
