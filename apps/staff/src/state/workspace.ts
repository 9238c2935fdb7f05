import type { Profile, Workspace } from '@rollbook/core/accounts/schema';
import type { Class } from '@rollbook/core/classes/schema';
import type { Location } from '@rollbook/core/institution/schema';
import type { ModuleName } from '@rollbook/core/shared/modules';
import { createContext, use, useMemo } from 'react';
import * as z from 'zod';
import { create } from 'zustand';
import { useFormats } from '@/src/locales/language';
import { CACHE_PREFIX, readStored, writeStored } from '@/src/services/storage';

export type Membership = Workspace & { user: Profile['user'] };

/** Provided to every screen behind sign-in, which therefore never sees a missing workspace. */
export const WorkspaceContext = createContext<Membership | null>(null);

export function useWorkspace(): Membership {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs a signed-in member');
  return workspace;
}

export const useIsManager = () => useWorkspace().role === 'manager';

export const useModule = (name: ModuleName) => useWorkspace().institution.enabledModules.includes(name);

const LOCATION_KEY = `${CACHE_PREFIX}location`;
const useChoice = create<{ locationId?: string }>(() => ({}));

export async function restoreLocation() {
  useChoice.setState({ locationId: await readStored(LOCATION_KEY, z.string()) });
}

export function chooseLocation(locationId: string) {
  useChoice.setState({ locationId });
  writeStored(LOCATION_KEY, locationId).catch(() => undefined);
}

/** The location that the switcher has chosen. Until it has, the one with the member's first class. */
export function useLocation(): Location {
  const { locations, classes } = useWorkspace();
  const chosen = useChoice((state) => state.locationId);
  const withId = (id: string | undefined) => locations.find((location) => location.id === id);
  const location = withId(chosen) ?? withId(classes.find((each) => !each.archived)?.locationId) ?? locations[0];
  if (!location) throw new Error('A member always sees at least one location');
  return location;
}

/** The classes of the chosen location that are not archived, in the reader's alphabet. */
export function useClasses(): Class[] {
  const { classes } = useWorkspace();
  const { id } = useLocation();
  const formats = useFormats();
  return useMemo(
    () =>
      classes
        .filter((each) => each.locationId === id && !each.archived)
        .sort((a, b) => formats.compare(a.name, b.name)),
    [classes, id, formats],
  );
}

export type LocatedClass = Class & { location: Location };

/** Undefined for a class that the member may not see. */
export function useClass(classId: string | undefined): LocatedClass | undefined {
  const { classes, locations } = useWorkspace();
  const found = classes.find((each) => each.id === classId);
  const location = locations.find((each) => each.id === found?.locationId);
  return useMemo(() => found && location && { ...found, location }, [found, location]);
}
