import { accountsApi } from '@rollbook/core/accounts/api';
import { PASSWORD } from '#testing/daycare';

export const access = [
  { endpoint: accountsApi.profile, role: 'account', own: true },
  { endpoint: accountsApi.update, role: 'account', own: true, input: () => ({ body: { language: 'en' } }) },
  { endpoint: accountsApi.language, role: 'account', own: true },
  { endpoint: accountsApi.standing, role: 'account', own: true },
  {
    endpoint: accountsApi.changePassword,
    role: 'account',
    own: true,
    input: () => ({ body: { current: PASSWORD, password: PASSWORD } }),
  },
  { endpoint: accountsApi.identity, role: 'account', own: true },
  {
    endpoint: accountsApi.connectIdentity,
    role: 'account',
    input: ({ teacher }) => ({ body: { attempt: teacher.userId, answer: 'x' } }),
  },
  // Knowing a member's id is not knowing the member's link.
  { endpoint: accountsApi.join, role: 'account', input: ({ teacher }) => ({ body: { token: teacher.memberId } }) },
];
