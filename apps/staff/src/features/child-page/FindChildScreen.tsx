import { isEnrolled } from '@rollbook/core/attendance/records';
import { directoryApi, type DirectoryEntry } from '@rollbook/core/child-search/api';
import { fullName, sortedByName } from '@rollbook/core/children/names';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { searchable } from '@rollbook/core/shared/text';
import { router } from 'expo-router';
import { useMemo } from 'react';
import * as z from 'zod';
import { Grid } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import type { RegisterView } from '@/src/features/attendance/sync/hooks';
import { useEveryRegister } from '@/src/features/attendance/today/useEveryRegister';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { useAddressState } from '@/src/services/address-state';
import { useApi } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useClass, useLocation, useWorkspace } from '@/src/state/workspace';

const MOST_SHOWN = 30;

/** The children in the device's registers, for when the server does not answer. */
function cachedEntries(registers: RegisterView[], today: LocalDate): DirectoryEntry[] {
  const entries = new Map<string, DirectoryEntry>();
  for (const { classId, children } of registers) {
    for (const child of children) {
      if (!child.guestFrom && (isEnrolled(child, today) || !entries.has(child.id)))
        entries.set(child.id, { ...child, classId });
    }
  }
  return [...entries.values()];
}

function Found({ child }: { child: DirectoryEntry }) {
  const t = useT('findChild');
  const ofChildren = useT('children');
  const formats = useFormats();
  const { locations } = useWorkspace();
  const group = useClass(child.classId ?? undefined);
  const detail = [
    group?.name ?? t('former'),
    locations.length > 1 && group?.location.name,
    ofChildren('born', { date: formats.date(child.birthDate) }),
  ];
  return (
    <ListRow
      title={fullName(child)}
      detail={detail.filter(Boolean).join(' · ')}
      onPress={() => router.push(`/child/${child.id}`)}
    />
  );
}

/** Finds a child by any parts of the name, with or without accents, in all the classes that the member may see. */
export function FindChildScreen() {
  const t = useT('findChild');
  const shared = useT('common');
  const formats = useFormats();
  const today = useToday(useLocation().timeZone);
  const [typed, setTyped] = useAddressState('name', z.string(), '');
  const query = useApi(directoryApi.list);
  const registers = useEveryRegister();
  const cached = query.data ? undefined : registers;
  const entries = useMemo(() => {
    const children = query.data?.items ?? cachedEntries(cached ?? [], today);
    return sortedByName(children, formats)
      .sort((a, b) => Number(a.classId === null) - Number(b.classId === null))
      .map((child) => ({ child, key: searchable(fullName(child)) }));
  }, [query.data, cached, today, formats]);
  const parts = searchable(typed).split(/[\s,]+/);
  const found = entries.filter(({ key }) => parts.every((part) => key.includes(part)));

  return (
    <StaffScreen title={t('title')} parent="/classes">
      <Card>
        <TextField label={shared('name')} value={typed} onChangeText={setTyped} autoFocus autoCorrect={false} />
        {found.length === 0 && (query.data ?? entries.length > 0) && <Text role="status">{shared('noMatches')}</Text>}
      </Card>
      {entries.length === 0 && <LoadState query={query} />}
      <Grid>
        {found.slice(0, MOST_SHOWN).map(({ child }) => (
          <Found key={child.id} child={child} />
        ))}
      </Grid>
      {found.length > MOST_SHOWN && <Text color="navy">{shared('searchForMore')}</Text>}
    </StaffScreen>
  );
}
