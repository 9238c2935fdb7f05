import { defineFaults } from '@rollbook/core/shared/faults';

/** Refusals of what a provider has said about a person. */
export const identityFaults = defineFaults({ signInNotFresh: 403, identityEmailUnverified: 403 });
