import download from '@iconify-icons/mdi/download';
import fileDocument from '@iconify-icons/mdi/file-document-outline';
import type { Media } from '@rollbook/core/media/schema';
import { sizeText } from '@rollbook/core/media/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { Callout } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useAction } from '@/components/ui/useAction';
import { useFaultText, useLanguage, useT } from '@/src/locales/language';
import { colors, radii, space } from '@/src/theme/tokens';
import { AudioPlayer } from './AudioPlayer';
import type { LocalFile } from './local-file';
import { openDocument } from './open-document';
import { shownOf, useShownFile, type Shown } from './shown';
import { Thumbnail } from './Thumbnail';
import { Viewer } from './Viewer';

function DocumentRow({ item, canOpen }: { item: Shown; canOpen: boolean }) {
  const language = useLanguage();
  const { run, busy, failure } = useAction();
  const content = (
    <>
      <Icon icon={fileDocument} size={28} color="bronze" />
      <Column grow gap="xs">
        <Text color="navy" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="small">{sizeText(item.sizeBytes, language)}</Text>
      </Column>
    </>
  );
  if (!canOpen) return <View style={styles.document}>{content}</View>;

  const open = () =>
    openDocument(item).catch((error: unknown) => {
      item.onError?.();
      throw error;
    });
  return (
    <Column gap="xs">
      <Touch disabled={busy} onPress={() => run(open)} style={styles.document}>
        {content}
        <Icon icon={download} />
      </Touch>
      {failure}
    </Column>
  );
}

function Framed({ item }: { item: Shown }) {
  const word = useT('mediaWords')(item.kind);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch
        aria-label={word}
        onPress={() => setOpen(true)}
        style={[styles.frame, item.kind === 'video' && styles.wide]}
      >
        <Thumbnail item={item} />
      </Touch>
      {open && <Viewer items={[item]} index={0} onClose={() => setOpen(false)} />}
    </>
  );
}

function ShownView({ item, isStored }: { item: Shown; isStored: boolean }) {
  if (item.kind === 'document') return <DocumentRow item={item} canOpen={isStored} />;
  if (item.kind !== 'audio') return <Framed item={item} />;
  return <AudioPlayer key={item.id} uri={item.uri} durationSec={item.durationSec ?? 1} onError={item.onError} />;
}

/** A photo or video that opens in the viewer, an audio player, or a document. It takes its parent's width. */
export const MediaView = ({ media }: { media: Media }) => <ShownView item={shownOf(media)} isStored />;

/** The same for a file that is not uploaded yet. */
export function FilePreview({ file }: { file: LocalFile }) {
  const faultText = useFaultText();
  const item = useShownFile(file);
  if (item === null) return <Callout tone="bad" text={faultText('fileGone')} />;
  return item ? <ShownView item={item} isStored={false} /> : null;
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.row, overflow: 'hidden' },
  wide: { aspectRatio: 16 / 9 },
  document: {
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
});
