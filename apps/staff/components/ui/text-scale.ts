import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** How far text follows the phone's setting. Bars that stay in view grow less, or they would leave the list no room. */
export const MOST_GROWTH = { content: 2, bar: 1.2 };

/** The limit for the text inside it. */
export const TextGrowth = createContext(MOST_GROWTH.content);

/** What to multiply a size by when it has to hold text. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, MOST_GROWTH.content);
