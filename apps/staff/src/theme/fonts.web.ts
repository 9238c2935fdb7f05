import greek from '@fontsource-variable/roboto/files/roboto-greek-wght-normal.woff2';
import latinExtended from '@fontsource-variable/roboto/files/roboto-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2';
import type { TextStyle } from 'react-native';
import type { Weight } from './tokens';

/** The browser fetches a part only when a letter of its range is on screen. */
const PARTS = [
  [latinExtended, 'U+0100-02FF, U+1E00-1EFF, U+20A0-20C0'],
  [greek, 'U+0370-03FF'],
  [latin, 'U+0000-00FF, U+2000-206F, U+20AC, U+2212'],
];

export const font = (weight: Weight): TextStyle => ({
  fontFamily: 'Rollbook, Roboto, Arial, sans-serif',
  fontWeight: weight,
});

export function loadFonts(): Promise<void> {
  for (const [url, unicodeRange] of PARTS) {
    document.fonts.add(new FontFace('Rollbook', `url(${url})`, { unicodeRange, weight: '100 900', display: 'swap' }));
  }
  return Promise.resolve();
}
