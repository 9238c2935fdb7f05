import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServerChoice } from '@/src/services/server-choice';
import { useSession } from '@/src/state/session';
import { homeFor, menuFor } from './menu';
import { lastSection, wantedAddress } from './start-place';

/** Sends a person to the right screen: sign-in, Create institution, the address they opened, or a section. */
export function Landing() {
  const profile = useSession((state) => state.profile);
  // The link that has just given a phone its server is followed once.
  const [link] = useState(useServerChoice.getState().link);
  useEffect(() => useServerChoice.setState({ link: undefined }), []);
  if (link) return <Redirect href={link} />;
  if (!profile) return <Redirect href="/sign-in" />;
  const { workspace } = profile;
  if (!workspace) return <Redirect href="/welcome" />;
  const last = menuFor(workspace).find((item) => item.href === lastSection());
  return <Redirect href={wantedAddress() ?? last?.href ?? homeFor(workspace)} />;
}
