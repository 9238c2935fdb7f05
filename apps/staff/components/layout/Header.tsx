import chevronLeft from '@iconify-icons/mdi/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { sizes, space } from '@/src/theme/tokens';
import type { Ground } from './Backdrop';
import { Column, Row, useWide } from './Flex';

/** A title with more letters is set smaller, so that its two lines hold it. */
const LONG_TITLE = 26;

interface Props {
  title: string;
  ground?: Ground;
  /** Over the title on a phone; at the right end on a wide screen. */
  context?: ReactNode;
  onBack?: () => void;
  /** One `IconButton` for the right end. */
  action?: ReactNode;
  tabs?: ReactNode;
}

export function Header({ title, ground = 'gold', context, onBack, action, tabs }: Props) {
  const t = useT('common');
  const wide = useWide();
  const back = onBack && <IconButton on={ground} icon={chevronLeft} label={t('back')} onPress={onBack} />;
  const heading = (
    <Text
      variant={title.length > LONG_TITLE ? 'heading' : 'title'}
      level={1}
      center={!wide}
      numberOfLines={2}
      color={ground === 'dark' ? 'white' : 'navy'}
      style={[styles.title, wide && Boolean(tabs) && styles.besideTabs]}
    >
      {title}
    </Text>
  );
  if (wide) {
    return (
      <Row gap="md" style={styles.wide}>
        {back}
        {heading}
        <Column grow>{tabs}</Column>
        {action}
        {context}
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <Row>
        <View style={styles.end}>{back}</View>
        <View style={styles.middle}>
          {context}
          {heading}
        </View>
        <View style={styles.end}>{action}</View>
      </Row>
      {tabs}
    </Column>
  );
}

const styles = StyleSheet.create({
  wide: { minHeight: sizes.touch, marginVertical: space.sm },
  besideTabs: { maxWidth: '35%' },
  end: { minWidth: sizes.touch, minHeight: sizes.touch },
  middle: { flex: 1, alignItems: 'center' },
  title: { flexShrink: 1, maxWidth: '100%', pointerEvents: 'none' },
});
