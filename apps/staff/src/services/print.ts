import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type Printout } from './files';

/** In points. */
const A4 = { short: 595, long: 842 };
/** Only iOS reads this. Android takes the page's `@page` rule. */
const MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };

/** Makes a PDF and opens the share sheet, from which it can be printed, saved or sent. */
export async function printHtml({ html, name, landscape }: Printout): Promise<void> {
  const size = landscape ? { width: A4.long, height: A4.short } : { width: A4.short, height: A4.long };
  const printed = new File((await printToFileAsync({ html, ...size, margins: MARGINS })).uri);
  const named = new File(Paths.cache, safeFileName(`${name}.pdf`));
  if (named.exists) named.delete();
  printed.move(named);
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
