import close from '@iconify-icons/mdi/close';
import magnify from '@iconify-icons/mdi/magnify';
import { StyleSheet } from 'react-native';
import { useWide } from '@/components/layout/Flex';
import { TextField } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useT } from '@/src/locales/language';
import { radii, sizes, space } from '@/src/theme/tokens';
import { useChoices, useRegisterStore } from './store';

const useFinding = () => useChoices((state) => state.search !== null);

export function FinderButton() {
  const t = useT('register');
  const store = useRegisterStore();
  const finding = useFinding();
  return (
    <IconButton
      on="gold"
      icon={finding ? close : magnify}
      label={t('findChild')}
      aria-expanded={finding}
      onPress={() => store.setState({ search: finding ? null : '' })}
    />
  );
}

/** On a phone the search box waits behind the header's button. */
export function Finder() {
  const t = useT('register');
  const store = useRegisterStore();
  const search = useChoices((state) => state.search);
  const wide = useWide();
  if (!wide && search === null) return null;
  return (
    <TextField
      hideLabel
      autoFocus={!wide && search === ''}
      label={t('findChild')}
      placeholder={t('findChild')}
      autoCorrect={false}
      returnKeyType="search"
      value={search ?? ''}
      onFocus={() => store.setState({ revealed: null })}
      onChangeText={(text) => store.setState({ search: text })}
      style={styles.search}
    />
  );
}

const styles = StyleSheet.create({
  search: { minHeight: sizes.touch, paddingHorizontal: space.lg, borderRadius: radii.round },
});
