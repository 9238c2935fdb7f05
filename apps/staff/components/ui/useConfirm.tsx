import { useCallback, useState } from 'react';
import { useT } from '@/src/locales/language';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Question {
  title: string;
  text?: string;
  /** The label of the button that says yes. */
  action: string;
  danger?: boolean;
}

/** Gives a function that asks, and the dialog to render. */
export function useConfirm() {
  const t = useT('common');
  const [open, setOpen] = useState<Question & { resolve: (yes: boolean) => void }>();
  const ask = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setOpen({ ...question, resolve })),
    [],
  );

  function answer(yes: boolean) {
    setOpen(undefined);
    open?.resolve(yes);
  }

  const dialog = open && (
    <Dialog
      title={open.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button grow kind="secondary" label={t('cancel')} onPress={() => answer(false)} />
          <Button grow kind={open.danger ? 'danger' : 'action'} label={open.action} onPress={() => answer(true)} />
        </>
      }
    >
      {open.text && <Text variant="long">{open.text}</Text>}
    </Dialog>
  );
  return [ask, dialog] as const;
}
