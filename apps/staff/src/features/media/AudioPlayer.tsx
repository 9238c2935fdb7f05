import pause from '@iconify-icons/mdi/pause';
import play from '@iconify-icons/mdi/play';
import { NavigationContext } from '@react-navigation/native';
import { clockText } from '@rollbook/core/media/text';
import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { colors, radii, space } from '@/src/theme/tokens';
import type { Sound } from './av';

interface Props {
  uri: string;
  durationSec: number;
  onError?: () => void;
}

/** Pauses whichever player started last, so that two never sound together. */
let pauseOther: (() => void) | undefined;

/** Fetches nothing until it is played. */
export function AudioPlayer({ uri, durationSec, onError }: Props) {
  const t = useT('media');
  const [state, setState] = useState<'still' | 'playing' | 'failed'>('still');
  const [position, setPosition] = useState(0);
  const loaded = useRef<Promise<Sound>>(undefined);

  function unload() {
    loaded.current?.then((sound) => sound.unloadAsync()).catch(() => undefined);
    loaded.current = undefined;
  }
  useEffect(() => unload, []);

  function end(next: 'still' | 'failed') {
    unload();
    setPosition(0);
    setState(next);
    if (next === 'failed') onError?.();
  }

  function stop() {
    setState((now) => (now === 'playing' ? 'still' : now));
    loaded.current?.then((sound) => sound.pauseAsync()).catch(() => undefined);
  }

  // A screen stays mounted under the one that covers it.
  const screen = use(NavigationContext);
  useEffect(() => screen?.addListener('blur', stop), [screen]);

  function start() {
    pauseOther?.();
    pauseOther = stop;
    setState('playing');
    const sound: Promise<Sound> = (loaded.current ??= import('./av').then((av) =>
      av.loadSound(uri, (status) => {
        if (loaded.current !== sound) return;
        if (!status.isLoaded) return status.error && end('failed');
        if (status.didJustFinish) end('still');
        else setPosition(status.positionMillis / 1000);
      }),
    ));
    // A browser also rejects when Pause comes before the first sound.
    sound
      .then((each) => each.playAsync())
      .catch((error: Error) => error.name !== 'AbortError' && loaded.current === sound && end('failed'));
  }

  const playing = state === 'playing';
  return (
    <Row gap="md" style={styles.player}>
      <IconButton
        icon={playing ? pause : play}
        label={t(playing ? 'pause' : 'play')}
        color="brightGold"
        style={styles.button}
        onPress={playing ? stop : start}
      />
      <Column grow gap="xs">
        <ProgressBar value={position / durationSec} label={t('position')} />
        {state === 'failed' && (
          <Text role="alert" variant="small" color="error">
            {t('cannotPlay')}
          </Text>
        )}
      </Column>
      <Text color="navy" style={styles.time}>
        {position > 0 ? `${clockText(position)} / ${clockText(durationSec)}` : clockText(durationSec)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  player: {
    minWidth: 200,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  button: { backgroundColor: colors.navy },
  time: { fontVariant: ['tabular-nums'] },
});
