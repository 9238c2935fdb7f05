import alert from '@iconify-icons/mdi/alert';
import chatIcon from '@iconify-icons/mdi/chat-outline';
import plus from '@iconify-icons/mdi/plus';
import { chatApi } from '@rollbook/core/chat/api';
import { router } from 'expo-router';
import { useState } from 'react';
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
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { isOffline } from '@/src/services/api-error';
import { useEvent } from '@/src/services/events';
import { request } from '@/src/services/http';
import { queryClient, refetch, usePagedApi } from '@/src/services/queries';
import { useLocation } from '@/src/state/workspace';
import { ConversationRow } from './ConversationRow';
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

/** A first load that is under way may be older than the event, and would otherwise be kept. */
const reload = () =>
  void queryClient.cancelQueries({ queryKey: [chatApi.list.path] }).then(() => refetch(chatApi.list));

export function ChatScreen() {
  const t = useT('chat');
  const shell = useT('menu');
  const query = usePagedApi(chatApi.list, { query: { locationId: useLocation().id } });
  const [choosing, setChoosing] = useState(false);
  const { run, busy, error, failure } = useAction();
  useEvent('message.new', reload);
  useEvent('workspace.changed', reload);

  const start = (childId: string) =>
    run(async () => router.push(`/chat/${(await request(chatApi.start, { body: { childId } })).id}`));

  const write = { icon: plus, label: t('newMessage'), busy, onPress: () => setChoosing(true) };
  const header = (
    <>
      <Row wrap>
        <Button grow {...write} />
        <Button grow kind="danger" icon={alert} label={t('emergency')} onPress={() => router.push('/chat/emergency')} />
      </Row>
      {!isOffline(error) && failure}
      <OfflineCallout query={query} />
    </>
  );
  return (
    <StaffScreen title={shell('chat')} scroll={false}>
      <PagedList
        narrow
        query={query}
        header={header}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        empty={
          <EmptyState icon={chatIcon} text={t('empty')}>
            <Button kind="secondary" {...write} />
          </EmptyState>
        }
      />
      {choosing && <ChildDialog onChoose={start} onClose={() => setChoosing(false)} />}
    </StaffScreen>
  );
}
