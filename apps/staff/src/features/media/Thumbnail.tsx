import brokenImage from '@iconify-icons/mdi/image-off-outline';
import playCircle from '@iconify-icons/mdi/play-circle';
import { clockText } from '@rollbook/core/media/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/src/state/connection';
import { colors, space } from '@/src/theme/tokens';
import { Picture } from './Picture';
import type { Shown } from './shown';

/** Fills its parent with a photo's small copy, or with a video's play sign and length. */
export function Thumbnail({ item }: { item: Shown }) {
  // A new address or a connection that came back is worth another try.
  const attempt = `${useOnline()} ${item.thumbnailUri}`;
  const [failed, setFailed] = useState<string>();

  function fail() {
    setFailed(attempt);
    item.onError?.();
  }

  if (item.kind === 'video') {
    return (
      <View style={[styles.fill, styles.video]}>
        <Icon icon={playCircle} size={44} color="brightGold" />
        {item.durationSec ? <Text color="white">{clockText(item.durationSec)}</Text> : null}
      </View>
    );
  }
  return (
    <View style={styles.fill}>
      {failed === attempt ? (
        <Icon icon={brokenImage} size={32} color="bronze" />
      ) : (
        <Picture uri={item.thumbnailUri} alt="" fit="cover" onError={fail} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.glow,
  },
  video: { backgroundColor: colors.navy },
});
