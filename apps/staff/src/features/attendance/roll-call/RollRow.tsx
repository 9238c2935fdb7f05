import checked from '@iconify-icons/mdi/check-circle';
import blank from '@iconify-icons/mdi/checkbox-blank-circle-outline';
import chevronDown from '@iconify-icons/mdi/chevron-down';
import chevronUp from '@iconify-icons/mdi/chevron-up';
import homeIcon from '@iconify-icons/mdi/home-export-outline';
import undoIcon from '@iconify-icons/mdi/undo';
import type { RollGroup } from '@rollbook/core/attendance/roll-call/rules';
import type { ClassRow } from '@rollbook/core/attendance/today/location-day';
import { fullName } from '@rollbook/core/children/names';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { cardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { Touch } from '@/components/ui/Touch';
import { useAction } from '@/components/ui/useAction';
import { Contacts } from '@/src/features/contacts/Contacts';
import { useT } from '@/src/locales/language';
import { colors, radii, space } from '@/src/theme/tokens';
import { submitEdit } from '../sync/hooks';
import { CareNote } from '../today/CareNote';
import { useStandingText } from '../today/useStandingText';
import { useVisitsText } from '../today/useVisitsText';

interface Props {
  row: ClassRow;
  group: RollGroup;
  date: LocalDate;
  /** What tells the child apart on this list: the class, a hand-over, a birth date. */
  about: string;
  timeZone: string;
  ticked: boolean;
  onToggle: (childId: string) => void;
}

function WentHome({ row, date }: Pick<Props, 'row' | 'date'>) {
  const t = useT('register');
  const words = useT('attendanceWords');
  const action = useAction();
  const wentHome = !row.mark?.wentHome;
  const label = wentHome ? words('wentHome') : t('cameBack');

  async function submit() {
    await submitEdit({ kind: 'wentHome', classId: row.classId, date, slotId: null, childId: row.child.id, wentHome });
    toast(`${fullName(row.child)}: ${label}`);
  }

  return (
    <>
      <Button kind="secondary" icon={wentHome ? homeIcon : undoIcon} label={label} onPress={() => action.run(submit)} />
      {action.failure}
    </>
  );
}

export const RollRow = memo(function RollRow({ row, group, date, about, timeZone, ticked, onToggle }: Props) {
  const t = useT('rollCall');
  const standingText = useStandingText();
  const visitsText = useVisitsText(timeZone, { collectors: true });
  const [open, setOpen] = useState(false);
  const { child, standing, mark } = row;
  const name = fullName(child);
  const called = group === 'inside' || group === 'unsure';
  const detail = [
    about,
    group === 'unsure' && standing && t('disputed'),
    (group === 'unsure' || group === 'away') && standingText(standing, mark?.wentHome),
    group === 'wentHome' && visitsText(mark?.visits.slice(-1)),
  ].filter(Boolean);

  return (
    <View style={[cardStyle, styles.card, ticked && styles.ticked]}>
      <Row gap="xs">
        <Touch selected={ticked} onPress={() => onToggle(child.id)} style={styles.line}>
          <Icon icon={ticked ? checked : blank} size={32} color={ticked ? 'good' : called ? 'navy' : 'hint'} />
          <Column grow gap="xs" style={styles.texts}>
            <Text variant={called ? 'heading' : 'row'}>{name}</Text>
            {detail.length > 0 && <Text variant="small">{detail.join(' · ')}</Text>}
            {child.careNote ? <CareNote note={child.careNote} lines={open ? undefined : 2} /> : null}
          </Column>
        </Touch>
        <IconButton
          icon={open ? chevronUp : chevronDown}
          label={t('more', { name })}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <Column gap="sm" style={styles.more}>
          <Contacts contacts={child.contacts} />
          {standing?.status === 'present' && <WentHome row={row} date={date} />}
        </Column>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.row, paddingRight: space.xs },
  ticked: { backgroundColor: colors.goodTint, borderColor: colors.good },
  line: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
  texts: { gap: 0 },
  more: { paddingLeft: space.md, paddingRight: space.sm, paddingBottom: space.md },
});
