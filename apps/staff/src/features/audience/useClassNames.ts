import { useFormats, useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';

/** Names the classes that the member knows, and counts the others. */
export function useClassNames() {
  const t = useT('events');
  const formats = useFormats();
  const { classes } = useWorkspace();
  return (classIds: string[]) => {
    const names = classes.flatMap(({ id, name }) => (classIds.includes(id) ? name : [])).sort(formats.compare);
    const count = classIds.length - names.length;
    return (count > 0 ? [...names, t('otherClasses', { count })] : names).join(', ');
  };
}
