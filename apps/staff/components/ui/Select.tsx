import check from '@iconify-icons/mdi/check';
import menuDown from '@iconify-icons/mdi/menu-down';
import { searchable } from '@rollbook/core/shared/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { useT } from '@/src/locales/language';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import type { Option } from './Choices';
import { Dialog } from './Dialog';
import { Field, fieldBox, TextField, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const SEARCH_FROM = 12;
const MOST_SHOWN = 60;

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A list to pick one option from. A long one has a search box. */
export function OptionDialog<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value> & { title: string; onClose: () => void }) {
  const t = useT('common');
  const [search, setSearch] = useState('');
  const matches = options.filter((option) => searchable(option.label).includes(searchable(search)));
  return (
    <Dialog title={title} onClose={onClose}>
      {options.length >= SEARCH_FROM && (
        <TextField hideLabel label={t('search')} placeholder={t('search')} value={search} onChangeText={setSearch} />
      )}
      <Column gap="xs">
        {matches.slice(0, MOST_SHOWN).map((option) => {
          const selected = option.value === value;
          const choose = () => {
            onClose();
            onChange(option.value);
          };
          return (
            <Touch
              key={String(option.value)}
              selected={selected}
              onPress={choose}
              style={[styles.line, styles.option, selected && styles.selected]}
            >
              <Text variant="row" color={selected ? 'brightGold' : 'navy'} style={styles.label}>
                {option.label}
              </Text>
              {selected && <Icon icon={check} color="brightGold" />}
            </Touch>
          );
        })}
        {matches.length === 0 && <Text center>{t('noMatches')}</Text>}
        {matches.length > MOST_SHOWN && <Text center>{t('searchForMore')}</Text>}
      </Column>
    </Dialog>
  );
}

export function Select<Value>({ options, value, onChange, ...field }: Props<Value> & FieldProps) {
  const t = useT('common');
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <Field {...field}>
      <Touch
        aria-label={`${field.label}: ${chosen ?? t('choose')}`}
        onPress={() => setOpen(true)}
        style={[fieldBox, styles.line]}
      >
        <Text variant="long" color={chosen ? 'typed' : 'hint'} style={styles.label}>
          {chosen ?? t('choose')}
        </Text>
        <Icon icon={menuDown} />
      </Touch>
      {open && (
        <OptionDialog
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1, minWidth: 0 },
  option: {
    minHeight: sizes.touch + 4,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.navy },
});
