import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goToSection } from '@/src/features/frame/navigation';
import { useT } from '@/src/locales/language';
import { useClasses, useIsManager } from '@/src/state/workspace';

/** Wraps a form that cannot be filled in without a class, and says what to do while there is none. */
export function NeedsClass({ children }: { children: ReactNode }) {
  const t = useT('classes');
  const label = useT('menu')('classes');
  const isManager = useIsManager();
  // Fixed at the start, so that what was typed stays if the location changes under the form.
  const [hasClass] = useState(useClasses().length > 0);
  if (hasClass) return children;
  return (
    <EmptyState text={t(isManager ? 'empty' : 'noneOfYours')}>
      {isManager && <Button label={label} onPress={() => goToSection('/classes')} />}
    </EmptyState>
  );
}
