import download from '@iconify-icons/mdi/download';
import fileDocument from '@iconify-icons/mdi/file-document-outline';
import { sizeText } from '@rollbook/core/media/text';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useAction } from '@/components/ui/useAction';
import { useLanguage, useT } from '@/src/locales/language';
import { colors, radii, space } from '@/src/theme/tokens';
import { openDocument } from './open-document';
import { isUnplayable, type Shown } from './shown';

/** A file that opens in another app: a document, or a recording that this device cannot play. */
export function FileRow({ item, canOpen }: { item: Shown; canOpen: boolean }) {
  const t = useT('media');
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
        {canOpen && isUnplayable(item) && <Text variant="small">{t('notOnIos')}</Text>}
      </Column>
    </>
  );
  if (!canOpen) return <View style={styles.row}>{content}</View>;

  const open = () =>
    openDocument(item).catch((error: unknown) => {
      item.onError?.();
      throw error;
    });
  return (
    <Column gap="xs">
      <Touch disabled={busy} onPress={() => run(open)} style={styles.row}>
        {content}
        <Icon icon={download} />
      </Touch>
      {failure}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
});
