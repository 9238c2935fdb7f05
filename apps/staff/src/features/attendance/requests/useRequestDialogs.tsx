import { useState } from 'react';
import { ApproveSeveralDialog } from './ApproveSeveralDialog';
import { LastDayDialog } from './LastDayDialog';
import type { Listed } from './listed';
import { RejectDialog } from './RejectDialog';

type Opened = { kind: 'reject' | 'change'; listed: Listed } | { kind: 'approveSeveral'; waiting: Listed[] };
export type OpenDialog = (opened: Opened) => void;

/**
 * The dialogs of a list of requests. The list holds them and not its cards, because a card moves or goes when another
 * request arrives or a colleague decides, and would take the typed text with it.
 */
export function useRequestDialogs() {
  const [opened, setOpened] = useState<Opened>();
  const close = () => setOpened(undefined);

  function dialog() {
    if (!opened) return null;
    if (opened.kind === 'approveSeveral') return <ApproveSeveralDialog waiting={opened.waiting} onClose={close} />;
    const About = opened.kind === 'reject' ? RejectDialog : LastDayDialog;
    return <About listed={opened.listed} onClose={close} />;
  }

  const open: OpenDialog = setOpened;
  return [open, dialog()] as const;
}
