import type { NavigationAction } from '@react-navigation/native';

/** A phone has no history besides the stack itself. */
export function useBrowserHistory(
  _navigation: { dispatch: (action: NavigationAction) => void },
  _unsavedStep: string | undefined,
) {}
