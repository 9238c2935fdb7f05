import { useT } from '@/src/locales/language';
import { Button } from './Button';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';

/** Asks `title` and `text` first, and says why if `onDelete` fails. */
export function DeleteButton({
  title,
  text,
  onDelete,
}: {
  title: string;
  text: string;
  onDelete: () => Promise<void>;
}) {
  const label = useT('common')('delete');
  const { run, busy, failure } = useAction();
  const [confirm, question] = useConfirm();
  const remove = async () => (await confirm({ title, text, action: label, danger: true })) && onDelete();
  return (
    <>
      <Button kind="danger" label={label} busy={busy} onPress={() => run(remove)} />
      {failure}
      {question}
    </>
  );
}
