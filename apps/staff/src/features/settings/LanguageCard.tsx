import { Card } from '@/components/ui/Card';
import { LanguagePicker } from '@/src/features/accounts/LanguagePicker';
import { useT } from '@/src/locales/language';

export function LanguageCard() {
  const t = useT('common');
  return (
    <Card label={t('language')}>
      <LanguagePicker />
    </Card>
  );
}
