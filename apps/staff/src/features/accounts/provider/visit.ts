import { oidcFaults, RETURN_ADDRESS } from '@rollbook/core/accounts/oidc';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows the provider's page in the system's browser, and gives its answer. */
export async function visitProvider(url: string): Promise<string | undefined> {
  const result = await openAuthSessionAsync(url, RETURN_ADDRESS.phone, { preferEphemeralSession: true });
  if (result.type !== 'success') throw oidcFaults.signInCancelled();
  return result.url.split('#')[1] ?? '';
}
