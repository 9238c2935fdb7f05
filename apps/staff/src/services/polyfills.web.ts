// Browsers have everything that the phone's twin of this file adds.
export {};
