/** A tab that is hidden paints no frame. */
const LONGEST_WAIT_MS = 100;

/** Resolves once the browser has painted its next frame. */
export const afterPaint = () =>
  new Promise<void>((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_WAIT_MS);
  });
