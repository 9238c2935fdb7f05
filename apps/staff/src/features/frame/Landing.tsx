import { Redirect } from 'expo-router';
import { useSession } from '@/src/state/session';
import { homeFor } from './menu';

/** Sends a person to the right screen: sign-in, Create institution, or the first section. */
export function Landing() {
  const profile = useSession((state) => state.profile);
  if (!profile) return <Redirect href="/sign-in" />;
  return <Redirect href={profile.workspace ? homeFor(profile.workspace) : '/welcome'} />;
}
