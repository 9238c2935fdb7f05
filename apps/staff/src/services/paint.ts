// A phone draws and stores on other threads than the app's own, so nothing needs to wait for a frame.

export const afterPaint = () => Promise.resolve();

export const firstPaint = Promise.resolve();

export function noteFirstRender() {}
