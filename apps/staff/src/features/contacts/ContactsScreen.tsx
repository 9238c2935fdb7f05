import * as z from 'zod';
import { contactsApi } from '@rollbook/core/contacts/api';
import { LINK_STANDINGS, type ListedContact } from '@rollbook/core/contacts/schema';
import { searchable } from '@rollbook/core/shared/text';
import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextField } from '@/components/ui/Field';
import { Loaded } from '@/components/ui/Loaded';
import { goToSection } from '@/src/features/frame/navigation';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { useAddressState } from '@/src/services/address-state';
import { useApi } from '@/src/services/queries';
import { useLocation, useWorkspace } from '@/src/state/workspace';
import { ContactRows } from './ContactRows';
import { HandOutLinks } from './HandOutLinks';
import { ParentLinkDialog } from './ParentLinkDialog';
import { printSlips } from './print-slips';

const ROWS_AT_A_TIME = 50;
const MAIL_POLL_MS = 5000;
const standingSchema = z.enum(LINK_STANDINGS);

const wordsOf = ({ name, email, phone, children }: ListedContact) =>
  searchable([name, email, phone, ...children.flatMap((child) => [child.name, child.className])].join(' '));

function ContactList({ items, canMail }: { items: ListedContact[]; canMail: boolean }) {
  const t = useT('contactList');
  const { compare } = useFormats();
  const { institution } = useWorkspace();
  const [standing, setStanding] = useAddressState('link', standingSchema);
  const [search, setSearch] = useState('');
  const [most, setMost] = useState(ROWS_AT_A_TIME);
  const [opened, setOpened] = useState<ListedContact>();
  const sorted = useMemo(
    () => items.map((item) => ({ ...item, words: wordsOf(item) })).sort((a, b) => compare(a.name, b.name)),
    [items, compare],
  );
  const sought = searchable(search);
  const matching = sorted.filter((item) => item.words.includes(sought));
  const having = (link: typeof standing) => matching.filter((item) => !link || item.link === link);
  const listed = having(standing);

  if (items.length === 0) {
    return (
      <EmptyState text={t('empty')}>
        <Button label={t('openClasses')} onPress={() => goToSection('/classes')} />
      </EmptyState>
    );
  }
  return (
    <>
      <ChipStrip>
        {[undefined, ...LINK_STANDINGS].map((link) => (
          <Chip
            key={link ?? 'all'}
            label={`${t(link ?? 'all')} · ${having(link).length}`}
            selected={link === standing}
            onPress={() => setStanding(link)}
          />
        ))}
      </ChipStrip>
      <TextField hideLabel label={t('search')} placeholder={t('search')} value={search} onChangeText={setSearch} />
      <HandOutLinks contacts={listed} canMail={canMail} />
      {listed.length === 0 ? (
        <EmptyState text={t('noMatch')} />
      ) : (
        <ContactRows items={listed.slice(0, most)} onPress={setOpened} />
      )}
      {listed.length > most && (
        <Button kind="secondary" label={t('more')} onPress={() => setMost(most + ROWS_AT_A_TIME)} />
      )}
      {opened && (
        <ParentLinkDialog
          parent={opened}
          onClose={() => setOpened(undefined)}
          printSlip={() => printSlips([opened], t('slips'), institution.name)}
        />
      )}
    </>
  );
}

/** For managers: the location's contacts, and who of them has opened a link. */
export function ContactsScreen() {
  const t = useT('contactList');
  const query = useApi(
    contactsApi.list,
    { query: { locationId: useLocation().id } },
    {
      refetchInterval: ({ state }) => (state.data?.items.some(({ mail }) => mail === 'queued') ? MAIL_POLL_MS : false),
    },
  );
  return (
    <StaffScreen title={t('title')}>
      <Loaded query={query}>{(list) => <ContactList {...list} />}</Loaded>
    </StaffScreen>
  );
}
