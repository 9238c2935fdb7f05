import type { Device } from './device';

/** The browser frees a Web Lock when its tab closes or crashes. */
export const lock: Device['lock'] = async (name, work) => await navigator.locks.request(name, work);
