/** Resolves once the browser has painted its next frame. A tab that is hidden paints none, hence the longest wait. */
export const afterPaint = (longestMs = 100) =>
  new Promise<void>((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, longestMs);
  });

let markPainted: () => void;

/** Resolves once the first screen is in view. Whatever that screen does not need waits for it, calls to the server too. */
export const firstPaint = new Promise<void>((resolve) => (markPainted = resolve));

export const noteFirstRender = () => void afterPaint(1000).then(markPainted);
