import close from '@iconify-icons/mdi/close';
import magnify from '@iconify-icons/mdi/magnify';
import { StyleSheet, View } from 'react-native';
import { Column, Row, useWide } from '@/components/layout/Flex';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useT } from '@/src/locales/language';
import { radii, sizes, space } from '@/src/theme/tokens';
import { useChoices, useRegisterStore, useSheet } from './store';

const FILTERS = ['all', 'notMarked', 'present', 'absent'] as const;

/** A filter is never in force out of sight. */
const useFinding = () => useChoices((state) => state.search !== null || state.filter !== 'all');

export function FinderButton() {
  const t = useT('register');
  const store = useRegisterStore();
  const finding = useFinding();
  return (
    <IconButton
      on="gold"
      icon={finding ? close : magnify}
      label={t('searchAndFilter')}
      aria-expanded={finding}
      onPress={finding ? store.showEveryone : () => store.setState({ search: '' })}
    />
  );
}

/** Search and filter chips. On a phone they wait behind the header's button. */
export function Finder() {
  const t = useT('register');
  const shared = useT('common');
  const word = useT('attendanceWords');
  const store = useRegisterStore();
  const search = useChoices((state) => state.search);
  const filter = useChoices((state) => state.filter);
  const finding = useFinding();
  const wide = useWide();
  if (!wide && !finding) return null;
  const Frame = wide ? Row : Column;
  return (
    <Frame gap="sm">
      <View style={wide && styles.beside}>
        <TextField
          hideLabel
          label={t('findChild')}
          placeholder={t('findChild')}
          autoCorrect={false}
          returnKeyType="search"
          value={search ?? ''}
          onFocus={() => store.setState({ revealed: null })}
          onChangeText={(text) => store.setState({ search: text })}
          style={styles.search}
        />
      </View>
      <ChipStrip>
        {FILTERS.map((each) => (
          <Chip
            key={each}
            label={each === 'all' ? shared(each) : word(each)}
            selected={each === filter}
            onPress={() => store.setState({ filter: each })}
          />
        ))}
      </ChipStrip>
    </Frame>
  );
}

export function SlotPicker() {
  const t = useT('register');
  const store = useRegisterStore();
  const slots = useSheet((state) => state.slots);
  const slotId = useSheet((state) => state.slotId);
  const former = useSheet((state) => state.formerSlotIds);
  if (slots.length + former.length === 0) return null;
  const options = [
    { id: null, label: t('wholeDay') },
    ...slots.map(({ id, startTime, subject }) => ({ id, label: `${startTime} ${subject}` })),
    ...former.map((id, index) => ({ id, label: `${t('earlierLesson')}${former.length > 1 ? ` ${index + 1}` : ''}` })),
  ];
  return (
    <ChipStrip>
      {options.map(({ id, label }) => (
        <Chip
          key={id ?? 'day'}
          label={label}
          selected={id === slotId}
          onPress={() => store.setState({ chosenSlotId: id })}
        />
      ))}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1 },
  search: { minHeight: sizes.touch, paddingHorizontal: space.lg, borderRadius: radii.round },
});
