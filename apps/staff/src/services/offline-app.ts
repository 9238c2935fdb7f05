/** A phone build carries its own code, so there is nothing to keep. */
export function keepAppOffline() {}
