import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/src/theme/tokens';
import { Card } from './Card';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';

/** One line that says what to do next. Its children are the buttons that do it. */
export function EmptyState({ text, icon, children }: { text: string; icon?: IconData; children?: ReactNode }) {
  return (
    <Card style={styles.empty}>
      {icon && <Icon icon={icon} size={36} color="bronze" />}
      <Text variant="row" center>
        {text}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.xxl, backgroundColor: colors.inset },
});
