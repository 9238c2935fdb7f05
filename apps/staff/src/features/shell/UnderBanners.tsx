import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DistanceFromTop } from '@/components/layout/AboveKeyboard';
import { colors } from '@/src/theme/tokens';

/** While any banner shows, the banners keep clear of the status bar in place of the screen under them. */
export function UnderBanners({ banners, children }: { banners: ReactNode; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const withoutTop = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const [height, setHeight] = useState(0);
  const top = height > 0 ? insets.top : 0;
  return (
    <View style={[styles.column, { paddingTop: top }]}>
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <SafeAreaInsetsContext value={withoutTop}>{banners}</SafeAreaInsetsContext>
      </View>
      <SafeAreaInsetsContext value={height > 0 ? withoutTop : insets}>
        <DistanceFromTop value={top + height}>{children}</DistanceFromTop>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, minWidth: 0, backgroundColor: colors.amber } });
