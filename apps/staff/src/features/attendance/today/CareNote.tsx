import alert from '@iconify-icons/mdi/alert-circle-outline';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** A child's care note, flagged. With `lines` it is cut short. */
export function CareNote({ note, lines }: { note: string; lines?: number }) {
  return (
    <Row gap="xs">
      <Icon icon={alert} size={18} color="bad" />
      <Text variant="strong" color="bad" numberOfLines={lines} style={styles.text}>
        {note}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
