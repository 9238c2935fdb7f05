import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Roboto_900Black } from '@expo-google-fonts/roboto/900Black';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Weight } from './tokens';

export const font = (weight: Weight): TextStyle => ({ fontFamily: `Roboto${weight}` });

export const loadFonts = () =>
  loadAsync({ Roboto500: Roboto_500Medium, Roboto700: Roboto_700Bold, Roboto900: Roboto_900Black });
