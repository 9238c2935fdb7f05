import { accountsApi } from '@rollbook/core/accounts/api';

export const access = [
  { endpoint: accountsApi.profile, role: 'account', own: true },
  { endpoint: accountsApi.update, role: 'account', own: true, input: () => ({ body: { language: 'en' } }) },
  { endpoint: accountsApi.identity, role: 'account', own: true },
  {
    endpoint: accountsApi.connectIdentity,
    role: 'account',
    input: ({ teacher }) => ({ body: { attempt: teacher.userId, answer: 'x' } }),
  },
  // Knowing a member's id is not knowing the member's link.
  { endpoint: accountsApi.join, role: 'account', input: ({ teacher }) => ({ body: { token: teacher.memberId } }) },
];
