import { useRef, useState } from 'react';
import { useFaultText } from '@/src/locales/language';
import { Callout } from './Callout';

/** Runs a button's call once at a time. Render `failure`, which says why the last one failed. */
export function useAction() {
  const faultText = useFaultText();
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  const running = useRef(false);

  function run(work: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    void work()
      .then(
        () => setState({ busy: false }),
        (error: unknown) => setState({ busy: false, error }),
      )
      .finally(() => (running.current = false));
  }

  return { run, ...state, failure: state.error ? <Callout tone="bad" text={faultText(state.error)} /> : null };
}
