import { fullName, type Named } from '@rollbook/core/children/names';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { ListRow } from '@/components/ui/ListRow';
import { space } from '@/src/theme/tokens';

interface Props {
  child: Named & { id: string };
  detail: string;
  /** Undefined unless children are being chosen. */
  chosen?: boolean;
  onToggle: (id: string) => void;
}

export const ChildRow = memo(function ChildRow({ child, detail, chosen, onToggle }: Props) {
  const name = fullName(child);
  if (chosen !== undefined) {
    return (
      <Card style={styles.choice}>
        <Checkbox label={name} detail={detail} value={chosen} onChange={() => onToggle(child.id)} />
      </Card>
    );
  }
  return <ListRow title={name} detail={detail} onPress={() => router.push(`/child/${child.id}`)} />;
});

const styles = StyleSheet.create({ choice: { paddingVertical: space.xs } });
