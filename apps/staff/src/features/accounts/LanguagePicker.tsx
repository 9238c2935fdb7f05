import { accountsApi } from '@rollbook/core/accounts/api';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@rollbook/core/shared/strings';
import { Choice } from '@/components/ui/Choices';
import { common } from '@/src/locales/common';
import { currentLanguage, setLanguage, useLanguage, useT } from '@/src/locales/language';
import { onEvent } from '@/src/services/events';
import { request } from '@/src/services/http';
import { useSession } from '@/src/state/session';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

let unsaved = false;

/** The server writes mail in this language. Signing in saves it too. */
function save() {
  unsaved = false;
  if (!useSession.getState().profile) return;
  request(accountsApi.update, { body: { language: currentLanguage() } }).catch(() => (unsaved = true));
}
onEvent('resumed', () => unsaved && save());

const choose = (language: Language) => void setLanguage(language).then(save);

/** Each language is named in itself, so that anybody can find hers. */
export function LanguagePicker() {
  const t = useT(common);
  return <Choice hideLabel label={t('language')} options={OPTIONS} value={useLanguage()} onChange={choose} />;
}
