import { useShallow } from 'zustand/react/shallow';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useFormats, useT } from '@/src/locales/language';
import { PhonedRequestDialog } from '../requests/PhonedRequestDialog';
import { WaitingRequests } from '../requests/WaitingRequests';
import { isUnfinished, setDraft, useDrafts } from './drafts';
import { useChoices, useRegisterStore, useSheet } from './store';

/** Subscribes to the requests alone, so that marking does not draw their cards again. */
export function Requests() {
  const store = useRegisterStore();
  const requests = useSheet((state) => state.requests);
  const register = store.register();
  return register && requests.all.length > 0 ? <WaitingRequests register={register} /> : null;
}

export function PhonedRequest() {
  const store = useRegisterStore();
  const phoned = useChoices((state) => state.phoned);
  const date = useSheet((state) => state.date);
  const register = useSheet(() => phoned && store.register());
  if (!register) return null;
  return (
    <PhonedRequestDialog register={register} {...phoned} from={date} onClose={() => store.setState({ phoned: null })} />
  );
}

/** An Absent or a note that was left on another day or lesson, by a swipe or by midnight. */
export function UnfinishedElsewhere() {
  const t = useT('register');
  const shared = useT('common');
  const formats = useFormats();
  const store = useRegisterStore();
  const date = useSheet((state) => state.date);
  const slotId = useSheet((state) => state.slotId);
  const [key, left] =
    useDrafts(
      useShallow((state) =>
        Object.entries(state.drafts).find(
          ([, each]) =>
            each.classId === store.classId && isUnfinished(each) && (each.date !== date || each.slotId !== slotId),
        ),
      ),
    ) ?? [];
  if (!key || !left) return null;
  return (
    <Callout text={t('unfinishedOn', { date: formats.date(left.date, 'short') })}>
      <Row>
        <Button label={t('open')} onPress={() => store.goTo(left.date, left.slotId)} />
        <Button kind="secondary" label={shared('discard')} onPress={() => setDraft(key, undefined)} />
      </Row>
    </Callout>
  );
}
