/** Trims, joins runs of white space and composes accents, so that equal-looking text is equal. */
export const tidy = (text: string): string => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** A key that ignores case and spacing. Accents count: Lukáš and Lukas may be two people. */
export const caseless = (text: string): string => tidy(text).toLowerCase().replace(/ς/g, 'σ');

/** A key for searching, which ignores accents too. */
export const searchable = (text: string): string =>
  caseless(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
