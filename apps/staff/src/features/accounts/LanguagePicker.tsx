import { accountsApi } from '@rollbook/core/accounts/api';
import { LANGUAGE_TABLE, LANGUAGES, type Language } from '@rollbook/core/locales/languages';
import { StyleSheet } from 'react-native';
import { Row, useCramped } from '@/components/layout/Flex';
import { Chip } from '@/components/ui/Chip';
import { currentLanguage, setLanguage, useLanguage, useT } from '@/src/locales/language';
import { onEvent } from '@/src/services/events';
import { request } from '@/src/services/http';
import { useSession } from '@/src/state/session';
import { space } from '@/src/theme/tokens';
import { pickForSignIn } from './sign-in';

let unsaved = false;

/** The server writes mail in this language. Signing in saves it too. */
function save() {
  unsaved = false;
  if (!useSession.getState().profile) return pickForSignIn(currentLanguage());
  request(accountsApi.update, { body: { language: currentLanguage() } }).catch(() => (unsaved = true));
}
onEvent('resumed', () => unsaved && save());

const choose = (language: Language) => void setLanguage(language).then(save);

/** Each language is named in itself, so that anybody can find their own. */
export function LanguagePicker() {
  const t = useT('common');
  const current = useLanguage();
  const cramped = useCramped();
  return (
    <Row wrap gap="xs" role="group" aria-label={t('language')}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_TABLE[language].name}
          selected={language === current}
          onPress={() => choose(language)}
          style={[styles.chip, cramped && styles.half]}
        />
      ))}
    </Row>
  );
}

// The four share one line, or two lines evenly.
const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: space.xs }, half: { flexBasis: '40%' } });
