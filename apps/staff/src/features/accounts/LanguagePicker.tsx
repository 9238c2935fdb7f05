import { LANGUAGE_NAMES, LANGUAGES } from '@rollbook/core/shared/strings';
import { Choice } from '@/components/ui/Choices';
import { common } from '@/src/locales/common';
import { setLanguage, useLanguage, useT } from '@/src/locales/language';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePicker() {
  const t = useT(common);
  return (
    <Choice
      hideLabel
      label={t('language')}
      options={OPTIONS}
      value={useLanguage()}
      onChange={(language) => void setLanguage(language)}
    />
  );
}
