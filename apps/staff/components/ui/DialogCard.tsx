import close from '@iconify-icons/mdi/close';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/components/layout/AboveKeyboard';
import { useT } from '@/src/locales/language';
import { colors, radii, shadows, space } from '@/src/theme/tokens';
import { cardStyle } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  /** Called by the close button, Back and Escape. */
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view under the scrolling content. */
  footer?: ReactNode;
}

/** What a dialog draws: a centred card over a veil. */
export function DialogCard({ title, onClose, children, footer }: DialogProps) {
  const t = useT('common');
  const { top, bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard style={styles.veil}>
      <View style={[cardStyle, styles.dialog, { marginTop: top + space.md, marginBottom: bottom + space.md }]}>
        <View style={styles.head}>
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={close} label={t('close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  veil: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.veil,
  },
  dialog: { width: '100%', maxWidth: 480, flexShrink: 1, borderRadius: radii.hero, boxShadow: shadows.raised },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, padding: space.sm, paddingBottom: 0 },
  title: { flex: 1, minWidth: 0, paddingVertical: space.xs },
  body: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg, gap: space.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.lg, paddingTop: space.xs },
});
