import type { ListedContact } from '@rollbook/core/contacts/schema';
import { Row, useWide } from '@/components/layout/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { MailPill } from '@/components/ui/MailPill';
import { Pill } from '@/components/ui/Pill';
import { Table } from '@/components/ui/Table';
import { useT } from '@/src/locales/language';

const TONES = { opened: 'good', notOpened: 'waiting', none: 'neutral', revoked: 'bad' } as const;

const childrenOf = ({ children }: ListedContact) =>
  children.map(({ name, className }) => `${name} (${className})`).join(', ');

function LinkStanding({ link, mail }: ListedContact) {
  const t = useT('contactList');
  return (
    <Row wrap>
      <Pill tone={TONES[link]} label={t(link)} />
      {link === 'notOpened' && mail && <MailPill state={mail} />}
    </Row>
  );
}

export function ContactRows({ items, onPress }: { items: ListedContact[]; onPress: (item: ListedContact) => void }) {
  const t = useT('contactList');
  if (!useWide()) {
    return items.map((item) => (
      <ListRow key={item.id} title={item.name} detail={childrenOf(item)} onPress={() => onPress(item)}>
        <LinkStanding {...item} />
      </ListRow>
    ));
  }
  return (
    <Table
      label={t('title')}
      items={items}
      onPress={onPress}
      columns={[
        { title: t('name'), main: true, share: 2, cell: (item) => item.name },
        { title: t('children'), share: 3, cell: childrenOf },
        { title: t('address'), share: 3, cell: (item) => item.email ?? item.phone ?? '' },
        { title: t('link'), share: 3, cell: (item) => <LinkStanding {...item} /> },
      ]}
    />
  );
}
