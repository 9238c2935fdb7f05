import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from '@/components/layout/Flex';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { sizes } from '@/src/theme/tokens';
import { ConversationList } from './ConversationList';
import { ThreadPane } from './ThreadPane';

interface Props {
  /** On a wide screen, the thread that is open beside the list. On a phone a thread is a screen of its own. */
  openId: string | undefined;
  onOpenBeside: (id: string) => void;
  /** Stands above the list. */
  offer?: ReactNode;
}

export function ChatScreen({ openId, onOpenBeside, offer }: Props) {
  const title = useT('menu')('chat');
  const wide = useWide();
  return (
    <StaffScreen title={title} scroll={false}>
      {wide ? (
        <View style={styles.both}>
          <View style={styles.list}>
            <ConversationList offer={offer} openId={openId} onOpen={onOpenBeside} />
          </View>
          <ThreadPane id={openId} />
        </View>
      ) : (
        <ConversationList offer={offer} onOpen={(id) => router.push(`/chat/${id}`)} />
      )}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  list: { width: '42%', maxWidth: 420 },
});
