import checkAll from '@iconify-icons/mdi/check-all';
import type { ViewProps } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useT } from '@/src/locales/language';
import type { Listed } from './listed';
import type { OpenDialog } from './useRequestDialogs';

interface Props extends Pick<ViewProps, 'style'> {
  listed: Listed[];
  open: OpenDialog;
}

export function ApproveSeveralButton({ listed, open, style }: Props) {
  const t = useT('requests');
  const waiting = listed.filter(({ request }) => request.approval === 'requested');
  if (waiting.length < 2) return null;
  return (
    <Button
      icon={checkAll}
      label={t('approveSeveral')}
      onPress={() => open({ kind: 'approveSeveral', waiting })}
      style={style}
    />
  );
}
