import { fullName } from '@rollbook/core/children/names';
import { colors } from '@rollbook/core/shared/colors';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { space } from '@/src/theme/tokens';
import { actOn } from './marking';
import { useChoices, useRegisterStore, useSheet } from './store';

const SHOWN_MS = 10_000;

/** A slip on Present or Clear takes an absence's note with it, so for a while it can be taken back. */
export function UndoBar() {
  const t = useT('register');
  const shared = useT('common');
  const store = useRegisterStore();
  const replaced = useChoices((state) => state.replaced);
  const child = useSheet(({ rows }) =>
    replaced && rows[replaced.childId]?.key === replaced.key ? rows[replaced.childId]?.child : undefined,
  );
  useEffect(() => {
    const timer = replaced ? setTimeout(() => store.setState({ replaced: null }), SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [store, replaced]);
  if (!replaced || !child) return null;
  return (
    <Row role="status" style={styles.bar}>
      <Text color="white" style={styles.text}>
        {t('noteRemoved', { name: fullName(child) })}
      </Text>
      <Button kind="secondary" label={shared('undo')} onPress={() => actOn(store, child.id)?.restore(replaced.value)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.xs, paddingHorizontal: space.lg, backgroundColor: colors.navy },
  text: { flex: 1 },
});
