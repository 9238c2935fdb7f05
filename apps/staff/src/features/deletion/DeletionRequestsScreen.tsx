import { deletionApi } from '@rollbook/core/deletion/api';
import type { DeletionRequest } from '@rollbook/core/deletion/schema';
import { dateIn } from '@rollbook/core/shared/dates';
import { useEffect } from 'react';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { goToSection } from '@/src/features/frame/navigation';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { useEvent } from '@/src/services/events';
import { change, refetch, usePagedApi } from '@/src/services/queries';
import { serverNow } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';

const POLL_MS = 1500;
/** The device knows the server's time only roughly. */
const CLOCK_SLACK_MS = 60_000;

const isErasing = ({ status, eraseAt }: DeletionRequest) =>
  status === 'open' && Date.parse(eraseAt) < serverNow().getTime() + CLOCK_SLACK_MS;

const reload = () => void refetch(deletionApi.list);

function RequestRow({ item }: { item: DeletionRequest }) {
  const t = useT('deletion');
  const formats = useFormats();
  const { timeZone } = useLocation();
  const [confirm, question] = useConfirm();
  const { run, busy, failure } = useAction();
  const dayOf = (instant: string) => ({ date: formats.date(dateIn(timeZone, new Date(instant))) });
  const name = item.name ?? t(item.kind);
  const waits = item.status === 'open' && !isErasing(item);

  async function erase() {
    if (await confirm({ title: t('eraseNamed', { name }), text: t('eraseAbout'), action: t('eraseNow'), danger: true }))
      run(() => change(deletionApi.eraseNow, { params: { id: item.id } }));
  }

  const detail = [item.name && t(item.kind), t('requestedOn', dayOf(item.requestedAt))].filter(Boolean).join(' · ');
  const button = waits && (
    <Button
      kind="danger"
      label={t('eraseNow')}
      aria-label={t('eraseNamed', { name })}
      busy={busy}
      onPress={() => void erase()}
    />
  );
  return (
    <ListRow title={name} detail={detail} aside={button}>
      <Row>
        {item.status === 'done' ? (
          <Pill tone="good" label={t('erased')} />
        ) : (
          <Pill tone="waiting" label={waits ? t('erasesOn', dayOf(item.eraseAt)) : t('erasing')} />
        )}
      </Row>
      {failure}
      {question}
    </ListRow>
  );
}

export function DeletionRequestsScreen() {
  const t = useT('deletion');
  const query = usePagedApi(deletionApi.list, { query: { locationId: useLocation().id } });
  const erasing = query.data?.some(isErasing);
  useEvent('workspace.changed', reload);
  useEffect(() => {
    if (!erasing) return;
    const timer = setInterval(reload, POLL_MS);
    return () => clearInterval(timer);
  }, [erasing]);

  const empty = (
    <EmptyState text={t('empty')}>
      <Button label={t('findChild')} onPress={() => goToSection('/classes')} />
    </EmptyState>
  );
  return (
    <StaffScreen narrow scroll={false} title={t('requests')} parent="/settings">
      <PagedList narrow query={query} empty={empty} renderItem={(item) => <RequestRow item={item} />} />
    </StaffScreen>
  );
}
