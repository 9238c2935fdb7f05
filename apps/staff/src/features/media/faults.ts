import { defineFaults } from '@rollbook/core/shared/faults';

/** A 403 here is a permission that the system's settings can give. */
export const deviceFaults = defineFaults({
  cameraDenied: 403,
  microphoneDenied: 403,
  recordingFailed: 422,
  noRoomToSend: 422,
  downloadFailed: 0,
});
