import alert from '@iconify-icons/mdi/alert';
import type { Thread } from '@rollbook/core/chat/schema';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { cardStyle } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Contacts } from '@/src/features/contacts/Contacts';
import { useT } from '@/src/locales/language';
import { colors, radii, space } from '@/src/theme/tokens';

/** Stays above an urgent thread's messages, however many there are. */
export function UrgentBar({ thread: { parents, results } }: { thread: Thread }) {
  const t = useT('chat');
  const words = useT('chatWords');
  const contacts = parents.filter(({ phone }) => phone).map((parent) => ({ ...parent, email: null }));
  const isMissing = results.some(({ status, detail }) => status !== 'sent' && (status !== 'queued' || detail));
  return (
    <View role="group" aria-label={words('urgent')} style={[cardStyle, styles.bar]}>
      <Row wrap>
        <Pill tone="bad" icon={alert} label={words('urgent')} />
        {isMissing && (
          <Text variant="small" color="bad" style={styles.warning}>
            {t('smsTrouble')}
          </Text>
        )}
      </Row>
      {contacts.length > 0 && (
        <ScrollView style={styles.calls} keyboardShouldPersistTaps="handled">
          <Contacts contacts={contacts} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: 14,
    marginVertical: space.xs,
    padding: space.sm,
    gap: space.sm,
    borderRadius: radii.row,
    borderColor: colors.bad,
  },
  warning: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  // Two rows and a glimpse of a third, so that four contacts leave room to write with the keyboard open.
  calls: { maxHeight: 124, flexGrow: 0 },
});
