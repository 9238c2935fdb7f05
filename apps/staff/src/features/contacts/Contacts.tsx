import emailIcon from '@iconify-icons/mdi/email-outline';
import phoneIcon from '@iconify-icons/mdi/phone';
import type { Contact } from '@rollbook/core/children/schema';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Icon, type IconData } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { colors, radii, sizes, space } from '@/src/theme/tokens';

interface WayProps {
  icon: IconData;
  name?: string;
  address: string;
  url: string;
  label: string;
}

function Way({ icon, name, address, url, label }: WayProps) {
  // A tablet with no dialler refuses the link; the number can still be read out.
  const open = () => void Linking.openURL(url).catch(() => toast(address));
  return (
    <Touch aria-label={label} onPress={open} style={styles.way}>
      <Icon icon={icon} size={20} color="good" />
      <View style={styles.texts}>
        <Text color="navy">{name ?? address}</Text>
        {name !== undefined && <Text variant="small">{address}</Text>}
      </View>
    </Touch>
  );
}

function useWays() {
  const t = useT('tally');
  return ({ name, phone, email }: Contact): WayProps[] => [
    ...(phone ? [{ icon: phoneIcon, address: phone, url: `tel:${phone}`, label: t('call', { name, phone }) }] : []),
    ...(email ? [{ icon: emailIcon, address: email, url: `mailto:${email}`, label: t('write', { name, email }) }] : []),
  ];
}

function NoContacts() {
  return <Text variant="small">{useT('tally')('noContacts')}</Text>;
}

/** A button to call each contact, or to write to one who has no phone. */
export function Contacts({ contacts }: { contacts: Contact[] }) {
  const waysOf = useWays();
  if (contacts.length === 0) return <NoContacts />;
  return (
    <Row wrap style={styles.ways}>
      {contacts.map((contact) => {
        const [way] = waysOf(contact);
        return way && <Way key={contact.id} {...way} name={contact.name} />;
      })}
    </Row>
  );
}

/** Each contact with every way to get in touch, and whatever `more` adds to them. */
export function ContactDetails({ contacts, more }: { contacts: Contact[]; more: (contact: Contact) => ReactNode }) {
  const waysOf = useWays();
  if (contacts.length === 0) return <NoContacts />;
  return contacts.map((contact) => (
    <Column key={contact.id} gap="xs">
      <Text variant="row">{contact.name}</Text>
      <Row wrap>
        {waysOf(contact).map((way) => (
          <Way key={way.url} {...way} />
        ))}
        {more(contact)}
      </Row>
    </Column>
  ));
}

const styles = StyleSheet.create({
  ways: { maxWidth: '100%' },
  way: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: sizes.rim,
    borderColor: colors.gold,
    backgroundColor: colors.white,
  },
  texts: { flexShrink: 1 },
});
