import { APPROVAL_TONES, describeRequest } from '@rollbook/core/attendance/requests/text';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { Column, Row } from '@/components/layout/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLanguage, useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useZoneOf, type Listed } from './listed';

export function RequestPills({ request, pending }: { request: AbsenceRequest; pending?: boolean }) {
  const words = useT('attendanceWords');
  const t = useT('common');
  return (
    <Row gap="xs">
      <Pill label={words(request.approval)} tone={APPROVAL_TONES[request.approval]} />
      {pending && <Pill label={t('pending')} tone="waiting" />}
    </Row>
  );
}

export function RequestLine({ listed }: { listed: Listed }) {
  const today = useToday(useZoneOf(listed));
  return <Text>{describeRequest(listed.request, useLanguage(), today)}</Text>;
}

/** Opens a dialog about one request. */
export function RequestHeading({ listed }: { listed: Listed }) {
  return (
    <Column gap="xs">
      <Text variant="row">{listed.childName}</Text>
      <RequestLine listed={listed} />
    </Column>
  );
}
