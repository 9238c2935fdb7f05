import { RETURN_ADDRESS } from '@rollbook/core/accounts/oidc';

export function redirectSystemPath({ path, initial }: { path: string; initial?: boolean }) {
  // Android gives the provider's answer to the router too, though the screen that asked for it is waiting.
  if (path.startsWith(RETURN_ADDRESS.phone) && !initial) return '';
  // expo-router drops the fragment of a `rollbook://` link, and with it the token. It keeps that of a plain path.
  return path.replace(/^rollbook:\/+(?=(join|reset|provider)#)/, '/');
}
