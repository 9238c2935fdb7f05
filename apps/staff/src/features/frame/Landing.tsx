import { Redirect } from 'expo-router';
import { useSession } from '@/src/state/session';
import { homeFor, menuFor } from './menu';
import { lastSection, wantedAddress } from './start-place';

/** Sends a person to the right screen: sign-in, Create institution, the address they opened, or a section. */
export function Landing() {
  const profile = useSession((state) => state.profile);
  if (!profile) return <Redirect href="/sign-in" />;
  const { workspace } = profile;
  if (!workspace) return <Redirect href="/welcome" />;
  const last = menuFor(workspace).find((item) => item.href === lastSection());
  return <Redirect href={wantedAddress() ?? last?.href ?? homeFor(workspace)} />;
}
