import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { Column } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { RequestCard } from '../requests/RequestCard';
import { useRequestDialogs } from '../requests/useRequestDialogs';
import type { RegisterView } from '../sync/hooks';
import { ShortList } from '../today/ShortList';

interface Props {
  childId: string;
  childName: string;
  classId: string | undefined;
  registers: RegisterView[];
}

/** The server knows the older requests; the device's copies know the decisions that it has yet to send. */
export function ChildRequests({ childId, childName, classId, registers }: Props) {
  const t = useT('childPage');
  const [open, dialog] = useRequestDialogs();
  const query = useApi(requestsApi.list, { query: { childId } });
  const cached = registers.flatMap((register) => register.requests).filter((each) => each.childId === childId);
  const requests = [...new Map([...(query.data?.items ?? []), ...cached].map((each) => [each.id, each])).values()];
  // By date alone, so that a card holds still when it is decided.
  requests.sort((a, b) => b.from.localeCompare(a.from) || b.createdAt.localeCompare(a.createdAt));

  if (requests.length === 0) {
    return (
      <Card title={t('requests')}>{query.data ? <Text>{t('noRequests')}</Text> : <LoadState query={query} />}</Card>
    );
  }
  const lastWaiting = requests.findLastIndex((request) => request.approval === 'requested');
  return (
    <Column gap="sm">
      <ShortList items={requests} first={Math.max(3, lastWaiting + 1)}>
        {(request) => (
          <RequestCard
            key={request.id}
            listed={{
              request,
              childName,
              classId,
              pending: registers.some((register) => register.pending.has(request.id)),
            }}
            open={open}
          />
        )}
      </ShortList>
      <LoadState query={query} />
      {dialog}
    </Column>
  );
}
