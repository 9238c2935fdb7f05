import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, useWide } from '@/components/layout/Flex';
import { space } from '@/src/theme/tokens';

/** Two columns of cards on a wide screen. On a phone the second follows the first. */
export function SideBySide({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const wide = useWide();
  return (
    <View style={[styles.both, wide && styles.wide]}>
      <Column grow={wide}>{first}</Column>
      <Column grow={wide}>{second}</Column>
    </View>
  );
}

const styles = StyleSheet.create({ both: { gap: space.md }, wide: { flexDirection: 'row', alignItems: 'flex-start' } });
