import menuDown from '@iconify-icons/mdi/menu-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Ground } from '@/components/layout/Backdrop';
import { useWide } from '@/components/layout/Flex';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { OptionDialog } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { chooseLocation, useLocation, useWorkspace } from '@/src/state/workspace';
import { sizes } from '@/src/theme/tokens';

export function LocationSwitcher({ ground, onSwitch }: { ground: Ground; onSwitch?: () => void }) {
  const t = useT('common');
  const { locations } = useWorkspace();
  const location = useLocation();
  const wide = useWide();
  const [open, setOpen] = useState(false);
  const ink = ground === 'dark' ? 'brightGold' : 'deepBronze';
  const name = (
    <Text variant="label" color={ink} numberOfLines={1} style={styles.name}>
      {location.name}
    </Text>
  );
  if (locations.length < 2) return name;

  function choose(locationId: string) {
    if (locationId === location.id) return;
    onSwitch?.();
    chooseLocation(locationId);
  }

  const button = { 'aria-label': `${t('location')}: ${location.name}`, onPress: () => setOpen(true) };
  return (
    <>
      {wide ? (
        <Chip {...button} label={location.name} icon={menuDown} />
      ) : (
        <Touch {...button} style={styles.label}>
          {name}
          <Icon icon={menuDown} size={16} color={ink} />
        </Touch>
      )}
      {open && (
        <OptionDialog
          title={t('location')}
          options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          value={location.id}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The target reaches down behind the title, so that the small label is still large enough for a thumb.
  label: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    marginBottom: 16 - sizes.touch,
    flexDirection: 'row',
    paddingHorizontal: 12,
  },
  name: { flexShrink: 1, maxWidth: '100%' },
});
