import checkAll from '@iconify-icons/mdi/check-all';
import { Button } from '@/components/ui/Button';
import { useT } from '@/src/locales/language';
import type { Listed } from './listed';
import type { OpenDialog } from './useRequestDialogs';

export function ApproveSeveralButton({ listed, open }: { listed: Listed[]; open: OpenDialog }) {
  const t = useT('requests');
  const waiting = listed.filter(({ request }) => request.approval === 'requested');
  if (waiting.length < 2) return null;
  return (
    <Button icon={checkAll} label={t('approveSeveral')} onPress={() => open({ kind: 'approveSeveral', waiting })} />
  );
}
