import { describeRequest } from '@rollbook/core/attendance/requests/text';
import { useState } from 'react';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Dialog } from '@/components/ui/Dialog';
import { useAction } from '@/components/ui/useAction';
import { useLanguage, useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';
import { decide } from './decisions';
import type { Listed } from './listed';

interface Props {
  /** As they were when the dialog opened, so that a request which arrives later is not approved unseen. */
  waiting: Listed[];
  onClose: () => void;
}

export function ApproveSeveralDialog({ waiting, onClose }: Props) {
  const t = useT('requests');
  const language = useLanguage();
  const today = useToday(useLocation().timeZone);
  const action = useAction();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const chosen = waiting.filter(({ request }) => !leftOut.includes(request.id));

  async function approve() {
    await Promise.all(chosen.map(({ request }) => decide(request, 'approved')));
    onClose();
  }

  const footer = (
    <Column grow gap="sm">
      {action.failure}
      <Button
        kind="main"
        label={t('approveChosen', { count: chosen.length })}
        disabled={chosen.length === 0}
        busy={action.busy}
        onPress={() => action.run(approve)}
      />
    </Column>
  );
  return (
    <Dialog title={t('approveSeveral')} onClose={onClose} footer={footer}>
      {waiting.map(({ request, childName }) => (
        <Checkbox
          key={request.id}
          label={childName}
          detail={[describeRequest(request, language, today), request.note].filter(Boolean).join('\n')}
          value={!leftOut.includes(request.id)}
          onChange={(wanted) =>
            setLeftOut((ids) => (wanted ? ids.filter((id) => id !== request.id) : [...ids, request.id]))
          }
        />
      ))}
    </Dialog>
  );
}
