import cs from './cs/server/index';
import el from './el/server/index';
import en from './en/server/index';
import hu from './hu/server/index';
import { LANGUAGES, type Language } from './languages';
import { addCatalogues, loadLanguage } from './translator';

// The server imports this file for its effect: every language, with the texts of mail and of the parent's page.
const serverCatalogues: Record<Language, readonly object[]> = { en, el, cs, hu };

for (const language of LANGUAGES) {
  await loadLanguage(language);
  addCatalogues(language, serverCatalogues[language]);
}
