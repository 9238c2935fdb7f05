import { change } from '@/src/services/queries';
import { refreshProfile } from '@/src/services/session';

/** A `change` that also brings locations, classes and their counts up to date. A failed refresh does not undo a save. */
export const changeWorkspace: typeof change = async (endpoint, ...rest) => {
  const answer = await change(endpoint, ...rest);
  await refreshProfile().catch(() => undefined);
  return answer;
};
