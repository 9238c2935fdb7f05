import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Roboto_900Black } from '@expo-google-fonts/roboto/900Black';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Weight } from './tokens';

export const font = (weight: Weight): TextStyle => ({ fontFamily: `Roboto${weight}` });

export const loadFonts = () =>
  loadAsync({ Roboto400: Roboto_400Regular, Roboto700: Roboto_700Bold, Roboto900: Roboto_900Black });
