import { defineFaults } from '@rollbook/core/shared/faults';

export const syncFaults = defineFaults({
  storageFull: 0,
  unreadableEdit: 0,
});
