import menuDown from '@iconify-icons/mdi/menu-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { OptionDialog } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { sizes } from '@/src/theme/tokens';
import { useRegisterStore, useSheet } from './store';

/** The whole day and the day's lessons, with the one on screen. */
export function useSlotOptions() {
  const t = useT('register');
  const slots = useSheet((state) => state.slots);
  const slotId = useSheet((state) => state.slotId);
  const formerIds = useSheet((state) => state.formerSlotIds);
  const former = useSheet((state) => state.formerSlots);
  const nameOf = (slot: (typeof former)[number] | undefined) =>
    slot ? `${slot.startTime} ${slot.subject}` : t('earlierLesson');
  const options = [
    { value: '', label: t('wholeDay') },
    ...slots.map((slot) => ({ value: slot.id, label: nameOf(slot) })),
    ...formerIds.map((id) => ({ value: id, label: nameOf(former.find((slot) => slot.id === id)) })),
  ];
  return { options, chosen: options.find(({ value }) => value === (slotId ?? '')) };
}

/** It shows only on days that have lessons. */
export function SlotPicker() {
  const t = useT('register');
  const store = useRegisterStore();
  const { options, chosen } = useSlotOptions();
  const [open, setOpen] = useState(false);
  if (options.length < 2) return null;
  return (
    <>
      <Touch aria-label={`${t('lesson')}: ${chosen?.label}`} onPress={() => setOpen(true)} style={styles.picker}>
        <Text variant="tag" color="navy" numberOfLines={2} center style={styles.label}>
          {chosen?.label}
        </Text>
        <Icon icon={menuDown} size={18} />
      </Touch>
      {open && (
        <OptionDialog
          title={t('lesson')}
          options={options}
          value={chosen?.value}
          onChange={(id) => store.setState({ chosenSlotId: id || null, filter: 'all' })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: sizes.touch, minWidth: 64, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
});
