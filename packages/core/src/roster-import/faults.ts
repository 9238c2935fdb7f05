import { defineFaults } from '../shared/faults';

/** Why a whole file is refused, then the codes of problems in a row. */
export const importFaults = defineFaults({
  listTooLarge: 413,
  listTooLong: 413,
  listTooWide: 413,
  listUnpacksTooLarge: 413,
  tooManyClasses: 413,
  notAList: 422,
  emptyList: 422,
  openQuote: 422,
  noChildName: 422,
  noBirthDate: 422,
  noClass: 422,
  twoClasses: 422,
  extraCells: 422,
  garbledText: 422,
  extraValue: 422,
  contactDiffers: 422,
  knownWithoutContact: 422,
  knownInOtherClass: 422,
  knownButLeft: 422,
  extraContact: 422,
});
