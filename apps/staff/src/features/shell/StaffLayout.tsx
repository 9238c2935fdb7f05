import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { EmergencyBanner } from '@/src/features/chat/EmergencyBanner';
import { PartedContactsNotice } from '@/src/features/contacts/PartedContactsNotice';
import { forgetWantedAddress, rememberWantedAddress } from '@/src/features/frame/start-place';
import { Notifier } from '@/src/features/notifications/Notifier';
import { RestoreNotice } from '@/src/features/restores/RestoreNotice';
import { startQueues } from '@/src/features/unsent/start';
import { connectRealtime } from '@/src/services/realtime';
import { useSession } from '@/src/state/session';
import { useWorkspace, WorkspaceContext, type Membership } from '@/src/state/workspace';
import { AfterFirstPaint } from './AfterFirstPaint';
import { useCounting } from './counts';
import { InstallOffer } from './InstallOffer';
import { StaffStack } from './StaffStack';

/** What runs behind every screen. */
function Background() {
  const userId = useWorkspace().user.id;
  useEffect(() => startQueues(userId), [userId]);
  useEffect(() => connectRealtime(), []);
  useCounting();
  return (
    <>
      <Notifier />
      <EmergencyBanner />
    </>
  );
}

function Signed({ membership }: { membership: Membership }) {
  useEffect(() => forgetWantedAddress(), []);
  return (
    <WorkspaceContext value={membership}>
      <StaffStack
        banners={
          <>
            <AfterFirstPaint>
              <RestoreNotice />
              <PartedContactsNotice />
            </AfterFirstPaint>
            <InstallOffer />
          </>
        }
      />
      <AfterFirstPaint>
        <Background />
      </AfterFirstPaint>
    </WorkspaceContext>
  );
}

/** Sign-in leads back to the address that was opened. */
function SignInFirst() {
  const [href] = useState(useUnstableGlobalHref());
  useEffect(() => rememberWantedAddress(href), [href]);
  return <Redirect href="/sign-in" />;
}

/** Everything behind sign-in. It starts afresh for each member, so that nothing of the last one stays on screen. */
export function StaffLayout() {
  const user = useSession((state) => state.profile?.user);
  const workspace = useSession((state) => state.profile?.workspace);
  const membership = useMemo(() => user && workspace && { ...workspace, user }, [user, workspace]);
  const [openedSignedOut] = useState(!user);
  if (membership) return <Signed key={membership.memberId} membership={membership} />;
  if (user) return <Redirect href="/welcome" />;
  return openedSignedOut ? <SignInFirst /> : <Redirect href="/sign-in" />;
}
