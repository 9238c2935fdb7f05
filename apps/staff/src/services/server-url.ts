import Constants from 'expo-constants';
import { Platform } from 'react-native';

const configured = Constants.expoConfig?.extra?.serverUrl as string | undefined;

export const SERVER_URL =
  Platform.OS === 'web' ? window.location.origin : (configured?.replace(/\/$/, '') ?? 'http://localhost:4400');

export const API_URL = `${SERVER_URL}/api`;
