import { useWorkspace } from '@/src/state/workspace';
import { useRegisterStore } from './store';

/** The other classes of the register's location, whether or not the member teaches them. */
export function useNeighbours(): { id: string; name: string }[] {
  const { classId } = useRegisterStore();
  const { classes, otherClasses = [] } = useWorkspace();
  const locationId = classes.find(({ id }) => id === classId)?.locationId;
  return [...classes.filter(({ archived }) => !archived), ...otherClasses].filter(
    (each) => each.locationId === locationId && each.id !== classId,
  );
}
