import { COOKIE_SESSION_HEADER } from '@rollbook/core/accounts/schema';

/** On the web the server keeps the refresh token in an HttpOnly cookie, and this page never sees it. */
export const refreshToken = {
  headers: { [COOKIE_SESSION_HEADER]: '1' },
  read: () => Promise.resolve(undefined),
  keep: () => Promise.resolve(),
};
