import { childrenApi } from '@rollbook/core/children/api';
import type { Child, childInputSchema } from '@rollbook/core/children/schema';
import type { Seen } from '@rollbook/core/shared/merge-edit';
import { useState } from 'react';
import type * as z from 'zod';
import { useNewId } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { changeWorkspace } from '@/src/features/institution/change-workspace';
import { useFaultText, useT } from '@/src/locales/language';
import { ApiError } from '@/src/services/api-error';

type Values = z.output<typeof childInputSchema>;

interface PayerQuestion {
  text: string;
  names: string[];
  /** A contact's position, null for nobody, or undefined for going back to the form. */
  answer: (position: number | null | undefined) => void;
}

function PayerDialog({ text, names, answer }: PayerQuestion) {
  const t = useT('children');
  return (
    <Dialog title={t('payerTitle')} onClose={() => answer(undefined)}>
      <Text variant="long">{text}</Text>
      {names.map((name, position) => (
        <Button key={position} label={name} onPress={() => answer(position)} />
      ))}
      <Button kind="secondary" label={t('nobodyPays')} onPress={() => answer(null)} />
    </Dialog>
  );
}

/** Gives a function that saves the form and asks what the server needs to know, and the dialogs to render. */
export function useSaveChild(childId: string | undefined) {
  const t = useT('children');
  const faultText = useFaultText();
  const newId = useNewId();
  const [confirm, question] = useConfirm();
  const [payer, setPayer] = useState<PayerQuestion>();

  async function add(values: Values) {
    const send = (warnOfDouble: boolean) =>
      changeWorkspace(childrenApi.create, { body: { ...values, id: newId, warnOfDouble } });
    return send(true).catch(async (error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'maybeSameChild')) throw error;
      const isAnother = await confirm({ title: t('sameChild'), text: faultText(error), action: t('addAnyway') });
      return isAnother ? send(false) : undefined;
    });
  }

  async function edit(id: string, { classId: _, ...values }: Values, seen: Seen) {
    const send = (invoicesTo: 'ask' | number | null) =>
      changeWorkspace(childrenApi.update, { params: { id }, body: { ...values, seen, invoicesTo } });
    const names = values.parents.map(({ name }) => name);
    return send(names.length > 0 ? 'ask' : null).catch(async (error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'payerNeeded')) throw error;
      const position = await new Promise<number | null | undefined>((answer) =>
        setPayer({ text: faultText(error), names, answer }),
      );
      setPayer(undefined);
      return position === undefined ? undefined : send(position);
    });
  }

  /** Undefined when the manager has backed out of a question. */
  const save = (values: Values, seen: Seen): Promise<Child | undefined> =>
    childId ? edit(childId, values, seen) : add(values);

  return [save, payer ? <PayerDialog {...payer} /> : question] as const;
}
