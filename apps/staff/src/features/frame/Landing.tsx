import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServerChoice } from '@/src/services/server-choice';
import { useSession } from '@/src/state/session';
import { landingAddress } from './start-place';

export function Landing() {
  const profile = useSession((state) => state.profile);
  // The link that has just given a phone its server is followed once.
  const [link] = useState(useServerChoice.getState().link);
  useEffect(() => useServerChoice.setState({ link: undefined }), []);
  return <Redirect href={link ?? landingAddress(profile)} />;
}
