import greek from '@fontsource-variable/roboto/files/roboto-greek-wght-normal.woff2';
import latinExtended from '@fontsource-variable/roboto/files/roboto-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2';
import { FONT_RANGES } from '@rollbook/core/shared/font-ranges';
import type { TextStyle } from 'react-native';
import type { Weight } from './tokens';

const PARTS = [
  [latinExtended, FONT_RANGES['latin-ext']],
  [greek, FONT_RANGES.greek],
  [latin, FONT_RANGES.latin],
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
