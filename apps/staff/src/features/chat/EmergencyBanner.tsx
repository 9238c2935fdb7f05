import close from '@iconify-icons/mdi/close';
import type { OpenEmergency } from '@rollbook/core/chat/schema';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/layout/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { chooseLocation, useClass } from '@/src/state/workspace';
import { colors, radii, shadows, sizes, space } from '@/src/theme/tokens';
import { useOpenEmergencies } from './counts';
import { useThreadInView } from './in-view';
import { usePreview } from './usePreview';

function Banner({ emergency, onDismiss }: { emergency: OpenEmergency; onDismiss: () => void }) {
  const { id, childName, chatChannelId, firstMessage, lastMessage } = emergency;
  const t = useT('chat');
  const { top } = useSafeAreaInsets();
  const locationId = useClass(chatChannelId)?.locationId;
  const preview = usePreview(lastMessage);
  const title = t(lastMessage?.id === firstMessage?.id ? 'bannerRaised' : 'bannerReply', { child: childName });
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function open() {
    if (locationId) chooseLocation(locationId);
    router.push(`/chat/${id}`);
  }

  return (
    <View role="region" aria-label={t('emergency')} style={[styles.layer, { top: top + space.xs }]}>
      <Row role="alert" gap="xs" style={styles.banner}>
        <Touch onPress={open} style={styles.open}>
          <Text variant="row" color="white" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="white" numberOfLines={1}>
            {preview}
          </Text>
        </Touch>
        <IconButton icon={close} color="white" label={t('dismiss')} onPress={onDismiss} />
      </Row>
    </View>
  );
}

/** An emergency or a reply in one, until it is read. It lies over the header, so no row moves under a finger. */
export function EmergencyBanner() {
  const inView = useThreadInView((state) => state.id);
  const [dismissed, setDismissed] = useState<number[]>([]);
  const emergency = useOpenEmergencies().find(
    ({ id, unread, lastMessage }) => unread && id !== inView && lastMessage && !dismissed.includes(lastMessage.id),
  );
  const messageId = emergency?.lastMessage?.id;
  if (!emergency || !messageId) return null;
  return <Banner key={messageId} emergency={emergency} onDismiss={() => setDismissed([...dismissed, messageId])} />;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    // The header's Back button stays in reach.
    left: sizes.touch + space.xl,
    right: space.sm,
    zIndex: 1,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 520,
    paddingRight: space.xs,
    borderRadius: radii.row,
    backgroundColor: colors.bad,
    boxShadow: shadows.raised,
  },
  open: {
    flex: 1,
    minHeight: sizes.mainAction,
    justifyContent: 'center',
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
});
