import alert from '@iconify-icons/mdi/alert';
import chatIcon from '@iconify-icons/mdi/chat-outline';
import plus from '@iconify-icons/mdi/plus';
import { chatApi } from '@rollbook/core/chat/api';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { PagedList } from '@/components/ui/PagedList';
import { OptionDialog } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useT } from '@/src/locales/language';
import { isOffline } from '@/src/services/api-error';
import { request } from '@/src/services/http';
import { usePagedApi } from '@/src/services/queries';
import { useLocation, useWorkspace } from '@/src/state/workspace';
import { ConversationRow } from './ConversationRow';
import { useOpenEmergencies } from './counts';
import { useChildOptions } from './useChildOptions';

function ChildDialog({ onChoose, onClose }: { onChoose: (childId: string) => void; onClose: () => void }) {
  const t = useT('chat');
  const { options, query } = useChildOptions();
  const title = t('newMessage');
  if (options.length > 0)
    return <OptionDialog title={title} options={options} value={undefined} onChange={onChoose} onClose={onClose} />;
  return (
    <Dialog title={title} onClose={onClose}>
      <Loaded query={query}>{() => <Text>{t('noChildren')}</Text>}</Loaded>
    </Dialog>
  );
}

/** The location's threads. An open emergency stands above those with later messages. */
function useConversations() {
  const { classes } = useWorkspace();
  const locationId = useLocation().id;
  const query = usePagedApi(chatApi.list, { query: { locationId } });
  const open = useOpenEmergencies().filter(({ chatChannelId }) =>
    classes.some((each) => each.id === chatChannelId && each.locationId === locationId),
  );
  const others = query.data?.filter(({ id }) => !open.some((each) => each.id === id));
  return { ...query, data: others && [...open, ...others] };
}

interface Props {
  openId?: string;
  onOpen: (id: string) => void;
  offer: ReactNode;
}

export function ConversationList({ openId, onOpen, offer }: Props) {
  const t = useT('chat');
  const query = useConversations();
  const [choosing, setChoosing] = useState(false);
  const { run, busy, error, failure } = useAction();

  const start = (childId: string) => run(async () => onOpen((await request(chatApi.start, { body: { childId } })).id));

  const write = { icon: plus, label: t('newMessage'), busy, onPress: () => setChoosing(true) };
  const header = (
    <>
      <Row wrap>
        <Button grow {...write} />
        <Button grow kind="danger" icon={alert} label={t('emergency')} onPress={() => router.push('/chat/emergency')} />
      </Row>
      {!isOffline(error) && failure}
      <OfflineCallout query={query} />
      {offer}
    </>
  );
  return (
    <>
      <PagedList
        narrow
        query={query}
        header={header}
        renderItem={(each) => (
          <ConversationRow conversation={each} selected={each.id === openId} onPress={() => onOpen(each.id)} />
        )}
        empty={
          <EmptyState icon={chatIcon} text={t('empty')}>
            <Button kind="secondary" {...write} />
          </EmptyState>
        }
      />
      {choosing && <ChildDialog onChoose={start} onClose={() => setChoosing(false)} />}
    </>
  );
}
