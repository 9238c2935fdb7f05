import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme/tokens';

/** Equal columns: `fewest` on a phone, and more wherever they can be `width` wide. */
export function Tiles({ fewest, width, children }: { fewest: number; width: number; children: ReactNode }) {
  const [room, setRoom] = useState(0);
  const columns = Math.max(fewest, Math.floor(room / width));
  return (
    // A screen behind another measures nothing.
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)} style={styles.tiles}>
      {Children.map(children, (child) => (
        <View style={[styles.tile, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  tile: { padding: space.xs },
});
