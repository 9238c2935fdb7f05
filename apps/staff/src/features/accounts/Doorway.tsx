import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Column } from '@/components/layout/Flex';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { colors, space } from '@/src/theme/tokens';
import { LanguagePicker } from './LanguagePicker';

const PRODUCT = 'Rollbook';

/** The book of the app's icon. */
function Mark() {
  return (
    <Svg width={56} height={70} viewBox="16 12 32 40" aria-hidden>
      <Rect x={16} y={12} width={32} height={40} rx={6} fill={colors.brightGold} />
      <Path d="M22 12v40" stroke={colors.navy} strokeWidth={2} />
      <Path
        d="m28 32 5 5 9-11"
        fill="none"
        stroke={colors.navy}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The frame of the screens before a workspace: our name and mark, one card, and the language picker. */
export function Doorway({ children, ...card }: Pick<ComponentProps<typeof Card>, 'label' | 'title' | 'children'>) {
  const t = useT('accounts');
  return (
    <Screen ground="dark">
      <Column gap="lg" style={styles.column}>
        <Column gap="xs" style={styles.brand}>
          <Mark />
          <Text variant="figure" color="brightGold" level={1}>
            {PRODUCT}
          </Text>
          <Text color="mist" center>
            {t('tagline')}
          </Text>
        </Column>
        <Card hero {...card} style={styles.card}>
          {children}
          <Column style={styles.languages}>
            <LanguagePicker />
          </Column>
        </Card>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  brand: { alignItems: 'center', paddingTop: space.huge },
  card: { padding: space.xl },
  languages: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.divider },
});
