import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, radii, shadows, sizes, space } from '@/src/theme/tokens';
import { Text } from './Text';

const SHOWN_MS = 4000;

const useToast = create<{ message?: { text: string } }>(() => ({}));

/** A passing confirmation. What went wrong belongs in a `Callout`, which stays. */
export function toast(text: string) {
  useToast.setState({ message: { text } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function ToastHost() {
  const { message } = useToast();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    const timer = message && setTimeout(() => useToast.setState({ message: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <View role="status" style={[styles.host, { bottom: bottom + 84 }]}>
      {message && (
        <View style={styles.toast}>
          <Text color="white">{message.text}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    borderRadius: radii.row,
    borderWidth: sizes.rim,
    borderColor: colors.gold,
    backgroundColor: colors.navy,
    boxShadow: shadows.raised,
  },
});
