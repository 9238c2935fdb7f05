import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import { staffApi } from '@rollbook/core/staff/api';
import type { Member } from '@rollbook/core/staff/schema';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Table } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { useEvent } from '@/src/services/events';
import { refetch, useApi } from '@/src/services/queries';
import { useLocation, useWorkspace, type Membership } from '@/src/state/workspace';
import { nameOf } from './HandedLink';
import { InviteDialog } from './InviteDialog';
import { MemberDialog } from './MemberDialog';
import { MemberStatus } from './MemberStatus';

const MAIL_POLL_MS = 3000;

/** A member with the classes taught, and the locations that were assigned or that hold those classes. */
function place(member: Member, workspace: Membership) {
  const classes = workspace.classes.filter(({ id }) => member.classIds.includes(id));
  const locations = workspace.locations.filter(
    ({ id }) => member.locationIds.includes(id) || classes.some((each) => each.locationId === id),
  );
  return { id: member.id, member, classes, locations };
}

const namesOf = (things: { name: string }[]) => things.map((each) => each.name).join(', ');

type Placed = ReturnType<typeof place>;

/** Six columns need more room than a tablet leaves beside the sidebar. */
const TABLE_FROM = 1200;

function MemberList({ rows, onOpen }: { rows: Placed[]; onOpen: (row: Placed) => void }) {
  const t = useT('staff');
  const tMenu = useT('menu');
  const tCommon = useT('common');
  const { width } = useWindowDimensions();
  const where = ({ member, locations }: Placed) => (member.role === 'manager' ? t('allLocations') : namesOf(locations));
  const taught = ({ member, classes }: Placed) => namesOf(classes) || (member.role === 'manager' ? '' : t('noClass'));
  if (width >= TABLE_FROM) {
    return (
      <Table
        label={tMenu('staff')}
        items={rows}
        onPress={onOpen}
        columns={[
          { title: t('name'), main: true, share: 4, cell: ({ member }) => nameOf(member) },
          { title: tCommon('email'), share: 4, cell: ({ member }) => (member.name ? member.email : '') },
          { title: t('role'), width: 130, cell: ({ member }) => t(member.role) },
          { title: t('locations'), share: 3, cell: where },
          { title: tMenu('classes'), share: 3, cell: taught },
          { title: t('status'), share: 3, cell: ({ member }) => <MemberStatus member={member} /> },
        ]}
      />
    );
  }
  return (
    <Column gap="sm">
      {rows.map((row) => (
        <ListRow
          key={row.id}
          title={nameOf(row.member)}
          detail={[t(row.member.role), where(row), taught(row)].filter(Boolean).join(' · ')}
          onPress={() => onOpen(row)}
        >
          {row.member.name && (
            <Text variant="small" color="hint">
              {row.member.email}
            </Text>
          )}
          <MemberStatus member={row.member} />
        </ListRow>
      ))}
    </Column>
  );
}

export function MembersScreen() {
  const t = useT('staff');
  const title = useT('menu')('staff');
  const { compare } = useFormats();
  const workspace = useWorkspace();
  const here = useLocation();
  const wide = useWide();
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const query = useApi(staffApi.list, undefined, {
    refetchInterval: ({ state }) =>
      Boolean(state.data?.items.some((each) => each.invitation?.mail === 'queued')) && MAIL_POLL_MS,
  });
  useEvent('workspace.changed', () => void refetch(staffApi.list));

  const members = query.data?.items ?? [];
  const open = members.find((each) => each.id === openId);
  // Somebody with no location shows everywhere, or nobody could find that member.
  const rows = members
    .map((member) => place(member, workspace))
    .filter(({ member, locations }) => member.role === 'manager' || locations.length === 0 || locations.includes(here))
    .sort((a, b) => compare(nameOf(a.member), nameOf(b.member)));
  const alone = rows.length <= 1;
  const invite = <Button icon={accountPlus} label={t('invite')} onPress={() => setInviting(true)} />;

  return (
    <StaffScreen title={title}>
      <Loaded query={query}>
        {() => (
          <>
            {!alone && (wide ? <Row>{invite}</Row> : invite)}
            <MemberList rows={rows} onOpen={({ id }) => setOpenId(id)} />
            {alone && <EmptyState text={t('empty')}>{invite}</EmptyState>}
          </>
        )}
      </Loaded>
      {inviting && <InviteDialog members={members} onClose={() => setInviting(false)} />}
      {open && <MemberDialog member={open} onClose={() => setOpenId(undefined)} />}
    </StaffScreen>
  );
}
