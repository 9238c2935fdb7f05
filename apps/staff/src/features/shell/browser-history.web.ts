import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Changes nothing, but makes expo-router write the stack's state and address into the browser's current entry. */
const RECORD = CommonActions.setParams({});

/** Mends two cases in which expo-router lets the address and the screen drift apart. */
export function useBrowserHistory(
  navigation: { dispatch: (action: NavigationAction) => void },
  unsavedStep: string | undefined,
) {
  const latest = useRef(navigation);
  useEffect(() => void (latest.current = navigation));

  // The first entry is recorded before the stack has a state, and Back to it would open the stack's first route.
  useEffect(() => {
    const timer = setTimeout(() => latest.current.dispatch(RECORD));
    return () => clearTimeout(timer);
  }, []);

  // The browser has gone back before a form can ask about typed text. The form's entry returns while it asks.
  const entries = useRef(new Map<string, { state: unknown; pathname: string }>()).current;
  useEffect(() => {
    if (!unsavedStep) return;
    // A form's entry is noted while it is typed in. When Back uncovers it later, another entry is still current.
    const entry = entries.get(unsavedStep) ?? { state: history.state as unknown, pathname: location.pathname };
    entries.set(unsavedStep, entry);
    let timer: ReturnType<typeof setTimeout> | undefined;
    function onPop() {
      timer = setTimeout(() => {
        if (location.pathname === entry.pathname) return;
        history.pushState(entry.state, '', entry.pathname);
        latest.current.dispatch(RECORD);
      });
    }
    addEventListener('popstate', onPop);
    return () => {
      clearTimeout(timer);
      removeEventListener('popstate', onPop);
    };
  }, [unsavedStep, entries]);
}
