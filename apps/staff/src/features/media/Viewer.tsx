import type * as Av from './av';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import close from '@iconify-icons/mdi/close';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Loaded';
import { Callout } from '@/components/ui/Callout';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { colors, space } from '@/src/theme/tokens';
import { FileRow } from './FileRow';
import { Picture } from './Picture';
import { isUnplayable, type Shown } from './shown';

const SWIPE_DISTANCE = 60;

/** Touch handlers that answer a one-finger sideways stroke with 1 (leftwards) or -1. */
function useSwipe(onSwipe: (step: number) => void) {
  const start = useRef<{ pageX: number; pageY: number }>(undefined);
  return {
    onTouchStart({ nativeEvent: { touches } }: GestureResponderEvent) {
      const [touch] = touches;
      start.current = touch && touches.length === 1 ? { pageX: touch.pageX, pageY: touch.pageY } : undefined;
    },
    onTouchEnd({ nativeEvent: { changedTouches } }: GestureResponderEvent) {
      const [from, to] = [start.current, changedTouches[0]];
      if (!from || !to) return;
      const across = from.pageX - to.pageX;
      if (Math.abs(across) > Math.max(SWIPE_DISTANCE, Math.abs(from.pageY - to.pageY))) onSwipe(Math.sign(across));
    },
  };
}

function Playing({ uri, onError }: { uri: string; onError: () => void }) {
  // Both are fixed at the start: a renewed address must not restart the video.
  const [first] = useState({ uri, onError });
  const [av, setAv] = useState<typeof Av>();
  useEffect(() => void import('./av').then(setAv, first.onError), [first]);
  return av ? <av.VideoPlayer uri={first.uri} onError={onError} /> : <Spinner />;
}

function Stage({ item }: { item: Shown }) {
  const t = useT('media');
  const retry = useT('common')('retry');
  const word = useT('mediaWords')(item.kind);
  const [failedUri, setFailedUri] = useState<string>();

  function fail() {
    setFailedUri(item.uri);
    item.onError?.();
  }

  if (isUnplayable(item)) return <FileRow item={item} canOpen />;
  if (failedUri === item.uri) {
    return (
      <Callout tone="bad" text={t(item.kind === 'video' ? 'cannotPlay' : 'cannotShow')}>
        <Button kind="secondary" label={retry} onPress={() => setFailedUri(undefined)} />
      </Callout>
    );
  }
  if (item.kind === 'video') return <Playing uri={item.uri} onError={fail} />;
  return (
    <>
      <Picture uri={item.thumbnailUri} alt="" fit="contain" />
      <Picture uri={item.uri} alt={word} fit="contain" onError={fail} />
    </>
  );
}

interface Props {
  items: Shown[];
  index: number;
  onMove?: (index: number) => void;
  onClose: () => void;
  /** Buttons and notices under the picture. */
  children?: ReactNode;
}

/** A photo or a video over the whole screen. Open while it is rendered. */
export function Viewer({ items, index, onMove, onClose, children }: Props) {
  const t = useT('media');
  const words = useT('mediaWords');
  const closeLabel = useT('common')('close');
  const { top, bottom, left, right } = useSafeAreaInsets();
  const move = (step: number) => items[index + step] && onMove?.(index + step);
  const swipe = useSwipe(move);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKey = ({ key, target }: KeyboardEvent) =>
      !(target instanceof HTMLVideoElement) && key.startsWith('Arrow') && move(/Left|Up/.test(key) ? -1 : 1);
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  });

  const item = items[index];
  if (!item) return null;
  const edges = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Overlay label={words(item.kind)} onClose={onClose}>
      <View style={[styles.viewer, edges]}>
        <Row style={styles.bar}>
          <IconButton on="dark" icon={close} label={closeLabel} onPress={onClose} />
          <Text role="status" variant="row" color="white" style={styles.count}>
            {items.length > 1 ? `${index + 1} / ${items.length}` : words(item.kind)}
          </Text>
          {items.length > 1 && (
            <>
              <IconButton
                on="dark"
                icon={chevronLeft}
                label={t('previous')}
                disabled={index === 0}
                onPress={() => move(-1)}
              />
              <IconButton
                on="dark"
                icon={chevronRight}
                label={t('next')}
                disabled={index === items.length - 1}
                onPress={() => move(1)}
              />
            </>
          )}
        </Row>
        {/* On a video, a sideways stroke seeks. */}
        <View style={styles.stage} {...(item.kind === 'image' && swipe)}>
          <Stage key={item.id} item={item} />
        </View>
        {children && (
          <Row wrap style={styles.bar}>
            {children}
          </Row>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.night },
  bar: { padding: space.md, justifyContent: 'center' },
  count: { flex: 1, paddingLeft: space.xs },
  stage: { flex: 1, justifyContent: 'center' },
});
