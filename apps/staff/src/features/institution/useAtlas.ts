import { institutionApi } from '@rollbook/core/institution/api';
import { useLanguage } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';

/** Time zones, countries and currencies come from the server: Hermes cannot list or name them. */
export const useAtlas = () =>
  useApi(institutionApi.places, { query: { language: useLanguage() } }, { staleTime: Infinity });
