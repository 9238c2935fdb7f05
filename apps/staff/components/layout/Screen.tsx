import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOST_GROWTH, TextGrowth } from '@/components/ui/text-scale';
import { colors, shadows, sizes, space } from '@/src/theme/tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { Backdrop, type Ground } from './Backdrop';
import { useGutter } from './Flex';
import { useScreenFocus } from './screen-focus';

/** True under a tab bar, which already keeps clear of the home bar. */
export const AboveTabBar = createContext(false);

export interface ScreenProps {
  ground?: Ground;
  header?: ReactNode;
  /** A white bar that stays at the bottom, in reach of a thumb. */
  footer?: ReactNode;
  /** Floats over the bottom right corner. */
  floating?: ReactNode;
  /** False when the body scrolls by itself. Give its list `useContentStyle()`. */
  scroll?: boolean;
  /** Keeps a form or a feed readable on a wide screen. */
  narrow?: boolean;
  children?: ReactNode;
}

/** The padding and width of a screen's scrolling content. It ends clear of a floating button and the home bar. */
export function useContentStyle(narrow = false) {
  return [styles.content, { paddingHorizontal: useGutter(), maxWidth: narrow ? sizes.form : sizes.content }];
}

/** The frame of every screen: backdrop, safe areas, keyboard and scrolling. */
export function Screen({ ground = 'gold', header, footer, floating, scroll = true, narrow, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const view = useScreenFocus(focused);
  const gutter = useGutter();
  const content = useContentStyle(narrow);
  const bottom = use(AboveTabBar) ? 0 : insets.bottom;
  const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    // On the web a screen behind another would stay in the Tab order.
    <View
      ref={view}
      role="main"
      style={[styles.fill, styles[ground], Platform.OS === 'web' && !focused && styles.hidden]}
    >
      {focused && <StatusBar style={ground === 'dark' ? 'light' : 'dark'} />}
      <Backdrop ground={ground} />
      <AboveKeyboard style={styles.fill}>
        <View style={[styles.fill, edges]}>
          {header && (
            <View style={[styles.header, { paddingHorizontal: gutter }]}>
              <TextGrowth value={MOST_GROWTH.bar}>{header}</TextGrowth>
            </View>
          )}
          <View style={styles.fill}>
            {/* Before the content, so that Tab reaches it without passing a long list. */}
            {floating && (
              <View style={[styles.floating, { right: gutter, bottom: space.lg + (footer ? 0 : bottom) }]}>
                {floating}
              </View>
            )}
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </View>
          {footer && (
            <View style={[styles.bar, { paddingBottom: space.sm + bottom }]}>
              <View style={[content, styles.footer]}>
                <TextGrowth value={MOST_GROWTH.bar}>{footer}</TextGrowth>
              </View>
            </View>
          )}
        </View>
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gold: { backgroundColor: colors.amber },
  dark: { backgroundColor: colors.deepNavy },
  hidden: { display: 'none' },
  header: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  content: { width: '100%', alignSelf: 'center', paddingTop: space.xs, paddingBottom: 96, gap: space.md },
  floating: { position: 'absolute', zIndex: 1 },
  bar: { backgroundColor: colors.card, boxShadow: shadows.raised },
  footer: {
    maxWidth: sizes.form,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.sm,
    paddingBottom: 0,
  },
});
