import alert from '@iconify-icons/mdi/alert';
import { IconButton } from '@/components/ui/IconButton';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { Composer } from './Composer';
import { ThreadMessages } from './ThreadMessages';
import { useThread } from './useThread';

/** A thread that fills a phone's screen. */
export function ThreadScreen({ id }: { id: string }) {
  const t = useT('chat');
  const shell = useT('menu');
  const open = useThread(id);
  const { data } = open.state;
  return (
    <StaffScreen
      title={open.childName ?? shell('chat')}
      parent="/chat"
      scroll={false}
      action={
        data && <IconButton on="gold" color="bad" icon={alert} label={t('emergency')} onPress={open.raiseEmergency} />
      }
      footer={data && <Composer id={id} messages={data.items} onSent={open.showNewest} />}
    >
      <ThreadMessages {...open} />
    </StaffScreen>
  );
}
