import type { Printout } from './files';

let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which also saves a PDF. On the web expo-print would print the app's own page. */
export async function printHtml({ html }: Printout): Promise<void> {
  frame?.remove();
  const made = (frame = document.createElement('iframe'));
  made.sandbox.add('allow-same-origin', 'allow-modals');
  made.ariaHidden = 'true';
  made.tabIndex = -1;
  // Firefox prints a frame with `display: none` as a blank page.
  made.style.cssText = 'position:fixed;width:0;height:0;border:0';
  made.srcdoc = html;
  await new Promise((resolve) => {
    made.onload = resolve;
    document.body.append(made);
  });
  made.contentWindow?.addEventListener('afterprint', () => setTimeout(() => made.remove()));
  made.contentWindow?.print();
}
