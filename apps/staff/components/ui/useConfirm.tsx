import { useCallback, useState } from 'react';
import { useT } from '@/src/locales/language';
import { Button } from './Button';
import { Question } from './Overlay';
import { Text } from './Text';

interface Wording {
  title: string;
  text?: string;
  /** The label of the button that says yes. */
  action: string;
  danger?: boolean;
}

/** Gives a function that asks, and the dialog to render. */
export function useConfirm() {
  const t = useT('common');
  const [open, setOpen] = useState<Wording & { resolve: (yes: boolean) => void }>();
  const ask = useCallback(
    (question: Wording) => new Promise<boolean>((resolve) => setOpen({ ...question, resolve })),
    [],
  );

  function answer(yes: boolean) {
    setOpen(undefined);
    open?.resolve(yes);
  }

  const dialog = open && (
    <Question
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
    </Question>
  );
  return [ask, dialog] as const;
}
