/** A phone's storage answers from another thread, so the tap is drawn before the engine has anything to say. */
export const afterPaint = () => Promise.resolve();
