import { importFaults } from '@rollbook/core/roster-import/faults';
import { remembering } from '@rollbook/core/roster-import/cells';
import { readList, type ListSettings, type ReadList } from '@rollbook/core/roster-import/read-list';
import { loadPhoneReader } from '#features/children/phones';
import { decode, encodingQuestion, readText } from './text-file';

const ZIP = '504b0304';
/** Old or locked Excel files, PDF, JPEG and PNG. */
const OTHER_FORMATS = /^(d0cf11e0|25504446|ffd8ff|89504e47)/;

export async function readFile(bytes: Buffer, settings: ListSettings): Promise<ReadList> {
  const phones = await loadPhoneReader();
  const readPhone = remembering((typed) => phones(typed, settings.country));
  const signature = bytes.toString('hex', 0, 4);
  if (OTHER_FORMATS.test(signature)) throw importFaults.notAList();
  if (signature === ZIP) return readList(await (await import('./workbook')).readSheets(bytes), settings, readPhone);

  const text = decode(bytes, settings.encoding);
  if (text === null) {
    const questions = [encodingQuestion(bytes)];
    const layout = { columns: [], skippedSheets: [], hiddenSheets: [] };
    return { ...layout, children: [], places: [], problems: [], questions, answered: [] };
  }
  const list = readList([readText(text)], settings, readPhone);
  if (settings.encoding) list.answered.unshift(encodingQuestion(bytes));
  return list;
}
