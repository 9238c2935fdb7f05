import close from '@iconify-icons/mdi/close';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFaultText, useT } from '@/src/locales/language';
import { discard, retry, type Upload } from './uploads';

function Named({ upload }: { upload: Upload }) {
  const t = useT('gallery');
  const words = useT('media');
  const { name } = upload.file;
  return (
    <Row>
      <Pill tone={upload.error ? 'bad' : 'waiting'} label={words(upload.error ? 'failed' : 'uploading')} />
      <Column grow>
        <Text color="navy" numberOfLines={1}>
          {name}
        </Text>
      </Column>
      <IconButton icon={close} label={t('leaveOut', { name })} onPress={() => discard(upload)} />
    </Row>
  );
}

/** The file that is on its way, how many wait behind it, and each one that failed with its cause. */
export function UploadList({ uploads }: { uploads: Upload[] }) {
  const t = useT('gallery');
  const retryLabel = useT('common')('retry');
  const faultText = useFaultText();
  const [current, ...waiting] = uploads.filter((each) => !each.error);
  const failed = uploads.filter((each) => each.error);
  if (uploads.length === 0) return null;
  return (
    <Card>
      {current && (
        <Column gap="xs">
          <Named upload={current} />
          <ProgressBar value={current.progress} label={current.file.name} />
          {waiting.length > 0 && <Text variant="small">{t('waiting', { count: waiting.length })}</Text>}
        </Column>
      )}
      {failed.map((upload) => (
        <Column key={upload.file.id} gap="xs">
          <Named upload={upload} />
          <Text role="alert" color="error">
            {faultText(upload.error)}
          </Text>
        </Column>
      ))}
      {failed.length > 0 && <Button kind="secondary" label={retryLabel} onPress={() => failed.forEach(retry)} />}
    </Card>
  );
}
