import alert from '@iconify-icons/mdi/alert';
import chatIcon from '@iconify-icons/mdi/chat-outline';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { cardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { colors, sizes, space } from '@/src/theme/tokens';
import { Composer } from './Composer';
import { ThreadMessages } from './ThreadMessages';
import { useThread } from './useThread';

function OpenPane({ id }: { id: string }) {
  const t = useT('chat');
  const open = useThread(id);
  const { data } = open.state;
  return (
    <>
      {data && (
        <Row spread style={[styles.bar, styles.heading]}>
          <Text variant="heading" level={2} style={styles.title}>
            {data.thread.childName}
          </Text>
          <IconButton
            color="bad"
            icon={alert}
            label={t('emergencyFor', { child: data.thread.childName })}
            onPress={open.raiseEmergency}
          />
        </Row>
      )}
      <ThreadMessages {...open} />
      {data && (
        <View style={styles.bar}>
          <Composer id={id} messages={data.items} onSent={open.showNewest} />
        </View>
      )}
    </>
  );
}

/** The thread beside the list, on a wide screen. */
export function ThreadPane({ id }: { id: string | undefined }) {
  const t = useT('chat');
  return (
    <View style={[cardStyle, styles.pane]}>
      {id ? (
        <OpenPane key={id} id={id} />
      ) : (
        <Column grow style={styles.nothing}>
          <Icon icon={chatIcon} size={40} color="bronze" />
          <Text>{t('choose')}</Text>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    minWidth: 0,
    marginTop: space.xs,
    marginRight: space.xxl,
    marginBottom: space.xxl,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  bar: { paddingVertical: space.sm, paddingHorizontal: 14, backgroundColor: colors.card },
  heading: { marginBottom: space.xs, borderBottomWidth: sizes.rim, borderColor: colors.rim },
  title: { flexShrink: 1 },
  nothing: { alignItems: 'center', justifyContent: 'center' },
});
