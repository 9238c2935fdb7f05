import { APPROVAL_TONES, describeRequest } from '@rollbook/core/attendance/requests/text';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { Row } from '@/components/layout/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLanguage, useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';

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

export function RequestLine({ request }: { request: AbsenceRequest }) {
  const today = useToday(useLocation().timeZone);
  return <Text>{describeRequest(request, useLanguage(), today)}</Text>;
}
