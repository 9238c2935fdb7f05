import upload from '@iconify-icons/mdi/tray-arrow-up';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useT } from '@/src/locales/language';

export function ImportButton({ classId }: { classId?: string }) {
  const t = useT('classes');
  const open = () => router.push(classId ? `/import?classId=${classId}` : '/import');
  return <Button kind="secondary" icon={upload} label={t('import')} onPress={open} />;
}
