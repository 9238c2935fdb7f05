import close from '@iconify-icons/mdi/close';
import { groupBy } from '@rollbook/core/shared/collections';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useFaultText, useT } from '@/src/locales/language';
import { discard, retry, useProgress, useUploads, type Upload } from './uploads';

function UploadRow({ upload }: { upload: Upload }) {
  const [t, words, shared] = [useT('gallery'), useT('media'), useT('common')];
  const faultText = useFaultText();
  const { fault } = upload;
  const { id, name } = upload.item.file;
  const share = useProgress((progress) => (progress.fileId === id ? progress.share : undefined));
  const waiting = share === undefined ? shared('pending') : words('uploading');
  return (
    <Column gap="xs">
      <Row>
        <Pill tone={fault ? 'bad' : 'waiting'} label={fault ? words('failed') : waiting} />
        <Column grow>
          <Text color="navy" numberOfLines={1}>
            {name}
          </Text>
        </Column>
        <IconButton icon={close} label={t('leaveOut', { name })} onPress={() => void discard(upload)} />
      </Row>
      {share !== undefined && <ProgressBar value={share} label={name} />}
      {fault && (
        <Text role="alert" color="error">
          {faultText(fault)}
        </Text>
      )}
    </Column>
  );
}

/** The file that is on its way, how many wait behind it, and each one that failed with its cause. */
export function UploadList({ uploads, title }: { uploads: Upload[]; title?: string }) {
  const t = useT('gallery');
  const retryLabel = useT('common')('retry');
  const { run, failure } = useAction();
  const [current, ...waiting] = uploads.filter((each) => !each.fault);
  const failed = uploads.filter((each) => each.fault);
  if (uploads.length === 0) return null;
  return (
    <Card title={title}>
      {current && <UploadRow upload={current} />}
      {waiting.length > 0 && <Text variant="small">{t('waiting', { count: waiting.length })}</Text>}
      {failed.map((upload) => (
        <UploadRow key={upload.item.file.id} upload={upload} />
      ))}
      {failed.length > 0 && (
        <Button kind="secondary" label={retryLabel} onPress={() => run(() => Promise.all(failed.map(retry)))} />
      )}
      {failure}
    </Card>
  );
}

/** For the sync screen, which also shows the files of an album that can no longer be opened. */
export function UnsentUploads() {
  return [...groupBy(useUploads(), ({ item }) => item.albumId)].map(([albumId, uploads]) => (
    <UploadList key={albumId} uploads={uploads} title={uploads[0]?.item.albumTitle} />
  ));
}
