import { useWindowDimensions } from 'react-native';

/** True where two rows fit side by side next to the sidebar. */
export const useRoomy = () => useWindowDimensions().width >= 1080;
