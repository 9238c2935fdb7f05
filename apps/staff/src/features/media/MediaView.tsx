import type { Media } from '@rollbook/core/media/schema';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { Touch } from '@/components/ui/Touch';
import { useFaultText, useT } from '@/src/locales/language';
import { radii } from '@/src/theme/tokens';
import { AudioPlayer } from './AudioPlayer';
import { FileRow } from './FileRow';
import type { LocalFile } from './local-file';
import { isUnplayable, shownOf, useShownFile, type Shown } from './shown';
import { Thumbnail } from './Thumbnail';
import { Viewer } from './Viewer';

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
  if (item.kind === 'document' || isUnplayable(item)) return <FileRow item={item} canOpen={isStored} />;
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
});
