import camera from '@iconify-icons/mdi/camera-outline';
import images from '@iconify-icons/mdi/image-multiple-outline';
import paperclip from '@iconify-icons/mdi/paperclip';
import trash from '@iconify-icons/mdi/trash-can-outline';
import type { MediaKind } from '@rollbook/core/media/schema';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { AudioRecorder } from '@/src/features/media/AudioRecorder';
import type { LocalFile } from '@/src/features/media/local-file';
import { FilePreview } from '@/src/features/media/MediaView';
import { usePicker } from '@/src/features/media/usePicker';
import { useT } from '@/src/locales/language';
import { colors, space } from '@/src/theme/tokens';

interface Props {
  kind: MediaKind;
  most: number;
  files: LocalFile[];
  onAdd: (files: LocalFile[]) => void;
  onRemove: (file: LocalFile) => void;
  onRecording: (unsaved: boolean) => void;
}

/** The files of a new post, and the ways to add one of their kind. */
export function Attachments({ kind, most, files, onAdd, onRemove, onRecording }: Props) {
  const [t, media, shared] = [useT('newsfeed'), useT('media'), useT('common')];
  const picker = usePicker();
  const room = most - files.length;
  const adding = (pick: () => Promise<LocalFile[]>) => () => void pick().then(onAdd);

  return (
    <Column gap="sm">
      {files.length > 0 && (
        <Row wrap>
          {files.map((file) => (
            <Row key={file.id} style={kind === 'image' ? styles.tile : styles.line}>
              <Column grow>
                <FilePreview file={file} />
              </Column>
              <IconButton
                icon={trash}
                label={`${shared('remove')}: ${file.name}`}
                style={kind === 'image' && styles.corner}
                onPress={() => onRemove(file)}
              />
            </Row>
          ))}
        </Row>
      )}
      {room > 0 && kind === 'audio' && <AudioRecorder onAttach={(file) => onAdd([file])} onUnsaved={onRecording} />}
      {room > 0 && kind === 'document' && (
        <Button
          kind="secondary"
          icon={paperclip}
          label={t('chooseFile')}
          onPress={adding(() => picker.documents(room))}
        />
      )}
      {room > 0 && (kind === 'image' || kind === 'video') && (
        <Row wrap>
          <Button
            grow
            kind="secondary"
            icon={camera}
            label={media('camera')}
            onPress={adding(() => picker.camera(kind))}
          />
          <Button
            grow
            kind="secondary"
            icon={images}
            label={media('library')}
            onPress={adding(() => picker.library([kind], room))}
          />
        </Row>
      )}
      {picker.notice}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%' },
  tile: { width: '48%', maxWidth: 180 },
  corner: { position: 'absolute', top: space.xs, right: space.xs, backgroundColor: colors.card },
});
