import type { Limit } from '#platform/rate-limit';
import { HOUR, MINUTE } from '#platform/time';

/** A whole staff shares one network address, so a right password never counts and the limits per address are wide. */
export const LIMITS = {
  wrongPasswordHere: { name: 'wrongPasswordHere', most: 20, per: 15 * MINUTE },
  wrongPasswordsFromAddress: { name: 'wrongPasswordsFromAddress', most: 500, per: 15 * MINUTE },
  wrongPasswordsForAccount: { name: 'wrongPasswordsForAccount', most: 100, per: HOUR },
  signUp: { name: 'signUp', most: 300, per: HOUR },
  oidcAttempts: { name: 'oidcAttempts', most: 500, per: 15 * MINUTE },
  resetMailsFromAddress: { name: 'resetMailsFromAddress', most: 200, per: HOUR },
  resetMailsForAccount: { name: 'resetMailsForAccount', most: 5, per: HOUR },
} satisfies Record<string, Limit>;
