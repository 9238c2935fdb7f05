/** The parts of the bundled web font. A browser fetches one only when a letter of its range is on screen. */
export const FONT_RANGES = {
  'latin-ext': 'U+0100-02FF, U+1E00-1EFF, U+20A0-20C0',
  greek: 'U+0370-03FF',
  latin: 'U+0000-00FF, U+2000-206F, U+20AC, U+2212',
};
