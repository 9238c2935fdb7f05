import camera from '@iconify-icons/mdi/camera-outline';
import close from '@iconify-icons/mdi/close';
import fileDocument from '@iconify-icons/mdi/file-document-outline';
import image from '@iconify-icons/mdi/image-outline';
import paperclip from '@iconify-icons/mdi/paperclip';
import sendIcon from '@iconify-icons/mdi/send';
import { chatApi } from '@rollbook/core/chat/api';
import { newMessageSchema, type Message } from '@rollbook/core/chat/schema';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { TextField } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/text-scale';
import { useAction } from '@/components/ui/useAction';
import type { LocalFile } from '@/src/features/media/local-file';
import { uploadWithRetries } from '@/src/features/media/upload';
import { usePicker } from '@/src/features/media/usePicker';
import { useFaultText, useT } from '@/src/locales/language';
import { ApiError, isOffline } from '@/src/services/api-error';
import { request } from '@/src/services/http';
import { useOnline } from '@/src/state/connection';
import { colors, sizes, space } from '@/src/theme/tokens';
import { useDraft } from './useDraft';

const LINE_HEIGHT = 22;
const MOST_LINES = 4;
/** A browser's text area does not grow by itself, so its lines are estimated. */
const LETTERS_PER_LINE = { narrow: 26, wide: 45 };

const linesOf = (text: string, perLine: number) =>
  text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / perLine)), 0);

interface ComposerProps {
  id: string;
  messages: Message[];
  /** Also called when no answer came, since the message may have arrived all the same. */
  onSent: () => void;
}

export function Composer({ id, messages, onSent }: ComposerProps) {
  const t = useT('chat');
  const words = useT('chatWords');
  const media = useT('media');
  const shared = useT('common');
  const faultText = useFaultText();
  const scale = useTextScale();
  const online = useOnline();
  const perLine = LETTERS_PER_LINE[useWide() ? 'wide' : 'narrow'];
  const picker = usePicker();
  const { draft, setBody, setFile, setUploaded, clear } = useDraft(id, messages);
  const { run, busy, error, failure } = useAction();
  const [choosing, setChoosing] = useState(false);
  const [progress, setProgress] = useState(0);
  const { clientId, body, file } = draft;
  const isEmpty = !body.trim() && !file;
  const textFault = body.trim() && newMessageSchema.safeParse({ clientId, body }).error?.issues[0]?.message;

  async function send() {
    const mediaId = draft.mediaId ?? (file && (await uploadWithRetries(file, setProgress)).id);
    setUploaded(mediaId);
    await request(chatApi.send, { params: { id }, body: { clientId, body, mediaId } }).catch((cause: unknown) => {
      if (cause instanceof ApiError && cause.code === 'fileGone') setUploaded(undefined);
      if (isOffline(cause)) onSent();
      throw cause;
    });
    clear(draft);
    onSent();
  }

  const pick = (open: () => Promise<LocalFile[]>) => () => {
    setChoosing(false);
    void open().then(([picked]) => picked && setFile(picked));
  };

  return (
    <Column gap="sm" style={styles.composer}>
      {!online && <Callout text={faultText('offline')} />}
      {online && !isEmpty && (isOffline(error) ? <Callout text={t('notSent')} /> : failure)}
      {picker.notice}
      {choosing && !busy && (
        <Row wrap>
          <Button grow kind="secondary" icon={camera} label={media('camera')} onPress={pick(picker.camera)} />
          <Button grow kind="secondary" icon={image} label={media('library')} onPress={pick(picker.library)} />
          <Button grow kind="secondary" icon={fileDocument} label={t('file')} onPress={pick(picker.documents)} />
        </Row>
      )}
      {file && (
        <Row>
          <Icon icon={file.kind === 'image' ? image : fileDocument} color="bronze" />
          <Column grow gap="xs">
            <Text numberOfLines={1}>{file.name}</Text>
            {busy && <ProgressBar value={progress} label={media('uploading')} />}
          </Column>
          <IconButton icon={close} label={shared('remove')} disabled={busy} onPress={() => setFile(undefined)} />
        </Row>
      )}
      <Row gap="xs">
        <IconButton icon={paperclip} label={t('attach')} disabled={busy} onPress={() => setChoosing(!choosing)} />
        <Column grow>
          <TextField
            hideLabel
            multiline
            label={words('message')}
            placeholder={words('message')}
            value={body}
            onChangeText={setBody}
            error={textFault ? faultText(textFault) : undefined}
            style={[
              styles.input,
              { height: 2 * space.md + 4 + LINE_HEIGHT * scale * Math.min(MOST_LINES, linesOf(body, perLine / scale)) },
            ]}
          />
        </Column>
        <IconButton
          icon={sendIcon}
          color="brightGold"
          label={words('send')}
          disabled={busy || Boolean(textFault) || isEmpty}
          onPress={() => run(send)}
          style={styles.send}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { width: '100%' },
  input: { minHeight: sizes.field, lineHeight: LINE_HEIGHT },
  send: { marginLeft: space.xs, backgroundColor: colors.navy },
});
