import { Redirect, Stack } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from '@/components/layout/Flex';
import { startSync } from '@/src/features/attendance/sync/start';
import { startPostQueue } from '@/src/features/newsfeed/queue/start';
import { Notifier } from '@/src/features/notifications/Notifier';
import { connectRealtime } from '@/src/services/realtime';
import { useSession } from '@/src/state/session';
import { WorkspaceContext, type Membership } from '@/src/state/workspace';
import { colors } from '@/src/theme/tokens';
import { Sidebar } from './Sidebar';

function Signed({ membership }: { membership: Membership }) {
  const wide = useWide();
  const userId = membership.user.id;
  useEffect(() => startSync(userId), [userId]);
  useEffect(() => startPostQueue(userId), [userId]);
  useEffect(() => connectRealtime(), []);
  return (
    <WorkspaceContext value={membership}>
      <Notifier />
      <View style={styles.layout}>
        {wide && <Sidebar />}
        <View style={styles.content}>
          <Stack
            screenOptions={{
              headerShown: false,
              animation: 'slide_from_right',
              contentStyle: { backgroundColor: colors.amber },
            }}
          />
        </View>
      </View>
    </WorkspaceContext>
  );
}

/** Everything behind sign-in. It starts afresh for each member, so that nothing of the last one stays on screen. */
export function StaffLayout() {
  const user = useSession((state) => state.profile?.user);
  const workspace = useSession((state) => state.profile?.workspace);
  const membership = useMemo(() => user && workspace && { ...workspace, user }, [user, workspace]);
  if (!membership) return <Redirect href={user ? '/welcome' : '/sign-in'} />;
  return <Signed key={membership.memberId} membership={membership} />;
}

const styles = StyleSheet.create({ layout: { flex: 1, flexDirection: 'row' }, content: { flex: 1, minWidth: 0 } });
