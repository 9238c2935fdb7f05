import microphone from '@iconify-icons/mdi/microphone';
import stopIcon from '@iconify-icons/mdi/stop';
import { MEDIA_LIMITS } from '@rollbook/core/media/schema';
import { clockText } from '@rollbook/core/media/text';
import { useEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useT } from '@/src/locales/language';
import type { Take } from './av';
import { dropFile } from './device-files';
import { DeviceCallout } from './DeviceCallout';
import type { LocalFile } from './local-file';
import { FilePreview } from './MediaView';

const LIMIT = MEDIA_LIMITS.audio.seconds;
/** Stopping takes a moment, and the server would refuse a recording that ran over. */
const STOP_AT = LIMIT - 0.5;

interface Props {
  onAttach: (file: LocalFile) => void;
  /** Tells whether leaving now would lose a recording. */
  onUnsaved?: (unsaved: boolean) => void;
}

/** Records up to five minutes, then offers play, re-record or attach. */
export function AudioRecorder({ onAttach, onUnsaved }: Props) {
  const t = useT('media');
  const { run, busy, error } = useAction();
  const [confirm, question] = useConfirm();
  const [seconds, setSeconds] = useState<number>();
  const [file, setFile] = useState<LocalFile>();
  const own = useRef<{ take?: Take; file?: LocalFile; gone?: boolean }>({}).current;
  const recording = seconds !== undefined;

  function keep(next: LocalFile | undefined) {
    if (own.file) void dropFile(own.file);
    setFile((own.file = next));
  }

  const start = () =>
    run(async () => {
      const take = await (
        await import('./av')
      ).record(
        (elapsed) => own.take && setSeconds(elapsed),
        () => own.take && stop(),
      );
      if (own.gone) return take.finish().then(dropFile);
      own.take = take;
      keep(undefined);
      setSeconds(0);
    });

  const stop = () =>
    run(async () => {
      const { take } = own;
      own.take = undefined;
      keep(await take?.finish().finally(() => setSeconds(undefined)));
    });

  async function startAgain() {
    if (await confirm({ title: t('dropTake'), action: t('reRecord'), danger: true })) start();
  }

  function attach(taken: LocalFile) {
    setFile((own.file = undefined));
    onUnsaved?.(false);
    onAttach(taken);
  }

  useEffect(() => {
    if (recording && seconds >= STOP_AT && own.take) stop();
    // A phone takes the microphone from an app in the background. What was said until then is kept.
    const watch = AppState.addEventListener(
      'change',
      (state) => Platform.OS !== 'web' && state === 'background' && own.take && stop(),
    );
    return () => watch.remove();
  });

  const unsaved = recording || file !== undefined;
  useEffect(() => onUnsaved?.(unsaved), [onUnsaved, unsaved]);

  useEffect(() => {
    own.gone = false;
    return () => {
      own.gone = true;
      own.take?.finish().then(dropFile, () => undefined);
      if (own.file) void dropFile(own.file);
    };
  }, [own]);

  return (
    <Column>
      {file ? (
        <>
          <FilePreview file={file} />
          <Row wrap>
            <Button
              grow
              kind="secondary"
              icon={microphone}
              label={t('reRecord')}
              busy={busy}
              onPress={() => void startAgain()}
            />
            <Button grow label={t('attach')} disabled={busy} onPress={() => attach(file)} />
          </Row>
        </>
      ) : (
        <>
          <Text role="timer" variant="figure" center color={recording ? 'bad' : 'navy'}>
            {`${clockText(seconds ?? 0)} / ${clockText(LIMIT)}`}
          </Text>
          <ProgressBar value={(seconds ?? 0) / LIMIT} label={t('recorded')} />
          <Button
            icon={recording ? stopIcon : microphone}
            label={t(recording ? 'stop' : 'record')}
            busy={busy}
            onPress={recording ? stop : start}
          />
        </>
      )}
      {question}
      {error ? <DeviceCallout error={error} /> : null}
    </Column>
  );
}
