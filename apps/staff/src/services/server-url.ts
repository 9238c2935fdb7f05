import Constants from 'expo-constants';
import { Platform } from 'react-native';

const builtIn = (Constants.expoConfig?.extra?.serverUrl as string | undefined)?.replace(/\/$/, '');

/** The web app talks to the server that it came from, and a phone build may have an address built in. */
export const FIXED_SERVER_URL = Platform.OS === 'web' ? window.location.origin : builtIn;

/** Empty until a phone without a built-in address has been given one. Read it when it is needed, not at import. */
export let SERVER_URL = FIXED_SERVER_URL ?? '';
export let API_URL = `${SERVER_URL}/api`;

export function setServerUrl(url: string) {
  SERVER_URL = url;
  API_URL = `${url}/api`;
}
