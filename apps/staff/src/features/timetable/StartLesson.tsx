import video from '@iconify-icons/mdi/video-outline';
import { timetableApi } from '@rollbook/core/timetable/api';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useAction } from '@/components/ui/useAction';
import { useFaultText, useT } from '@/src/locales/language';
import { openLink } from '@/src/services/open-link';
import { change } from '@/src/services/queries';

export function StartLesson({ id, url }: { id: string; url: string }) {
  const t = useT('timetable');
  const tCommon = useT('common');
  const faultText = useFaultText();
  const { run, busy, error } = useAction();
  const [posted, setPosted] = useState<boolean>();
  const announce = async () => setPosted((await change(timetableApi.start, { params: { id } })).posted);

  function start() {
    // Opened within the tap: a browser blocks a window that first waits for the server.
    openLink(url);
    return announce();
  }

  if (posted === undefined && !error)
    return <Button icon={video} label={t('startLesson')} busy={busy} onPress={() => run(start)} />;
  return (
    <>
      {error ? (
        <Callout tone="bad" text={t('notPosted', { cause: faultText(error) })}>
          <Button kind="secondary" label={tCommon('retry')} onPress={() => run(announce)} />
        </Callout>
      ) : (
        <Callout tone={posted ? 'good' : 'neutral'} text={t(posted ? 'posted' : 'newsfeedOff')} />
      )}
      <Button icon={video} label={t('openAgain')} onPress={() => openLink(url)} />
    </>
  );
}
