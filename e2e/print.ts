import type { Page } from '@playwright/test';

/** Holds back the next print dialog and gives the document that it would print. The page hears of the frame's load first. */
export const holdPrint = (page: Page) =>
  page.evaluateHandle(
    () =>
      new Promise<Document>((resolve) => {
        const hold = ({ target }) =>
          target.contentWindow && (target.contentWindow.print = () => resolve(target.contentDocument));
        document.addEventListener('load', hold, true);
      }),
  );
