import emailIcon from '@iconify-icons/mdi/email-outline';
import phoneIcon from '@iconify-icons/mdi/phone';
import type { Contact } from '@rollbook/core/children/schema';
import { Linking, StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Icon, type IconData } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { oversightStrings } from './strings';

interface WayProps {
  icon: IconData;
  name: string;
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
        <Text color="navy">{name}</Text>
        <Text variant="small">{address}</Text>
      </View>
    </Touch>
  );
}

/** A button to call each contact. An email shows for one with no phone, or for all with `emails`. */
export function Contacts({ contacts, emails }: { contacts: Contact[]; emails?: boolean }) {
  const t = useT(oversightStrings);
  if (contacts.length === 0) return <Text variant="small">{t('noContacts')}</Text>;
  return (
    <Row wrap>
      {contacts.flatMap(({ id, name, phone, email }) => [
        phone && (
          <Way
            key={`${id} phone`}
            icon={phoneIcon}
            name={name}
            address={phone}
            url={`tel:${phone}`}
            label={t('call', { name, phone })}
          />
        ),
        email && (emails || !phone) && (
          <Way
            key={`${id} email`}
            icon={emailIcon}
            name={name}
            address={email}
            url={`mailto:${email}`}
            label={t('write', { name, email })}
          />
        ),
      ])}
    </Row>
  );
}

const styles = StyleSheet.create({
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
