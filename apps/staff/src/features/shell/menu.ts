import accountGroup from '@iconify-icons/mdi/account-group-outline';
import accountTie from '@iconify-icons/mdi/account-tie-outline';
import clipboardCheck from '@iconify-icons/mdi/clipboard-check-outline';
import cog from '@iconify-icons/mdi/cog-outline';
import type { Workspace } from '@rollbook/core/accounts/schema';
import type { ModuleName } from '@rollbook/core/shared/modules';
import type { IconData } from '@/components/ui/Icon';
import type { shellStrings } from './strings';

type Label = Parameters<ReturnType<typeof shellStrings.in>>[0];

export interface Needs {
  module?: ModuleName;
  managerOnly?: boolean;
}

export interface MenuItem extends Needs {
  label: Label;
  href: string;
  icon: IconData;
  group: 'classroom' | 'office';
  /** On a phone it has a tab of its own. The rest are under More. */
  tab?: boolean;
}

export const MENU_GROUPS = ['classroom', 'office'] as const;

/** People land on the first item that they may use. */
const MENU: MenuItem[] = [
  {
    label: 'attendance',
    href: '/attendance',
    icon: clipboardCheck,
    group: 'classroom',
    tab: true,
    module: 'attendance',
  },
  { label: 'classes', href: '/classes', icon: accountGroup, group: 'classroom', tab: true },
  { label: 'staff', href: '/staff', icon: accountTie, group: 'office', managerOnly: true },
  { label: 'settings', href: '/settings', icon: cog, group: 'office' },
];

/** Each is a route under `/class/[classId]/`. */
const CLASS_TABS = [{ label: 'children' }, { label: 'attendance', module: 'attendance' }] as const satisfies (Needs & {
  label: Label;
})[];
export type ClassTab = (typeof CLASS_TABS)[number]['label'];

export const mayUse = (workspace: Workspace, { module, managerOnly }: Needs): boolean =>
  (!module || workspace.institution.enabledModules.includes(module)) && (!managerOnly || workspace.role === 'manager');

export const menuFor = (workspace: Workspace) => MENU.filter((item) => mayUse(workspace, item));

export const classTabsFor = (workspace: Workspace): ClassTab[] =>
  CLASS_TABS.filter((tab) => mayUse(workspace, tab as Needs)).map((tab) => tab.label);

export function homeFor(workspace: Workspace): string {
  const isNew = workspace.role === 'manager' && workspace.classes.length === 0;
  return isNew ? '/classes' : (menuFor(workspace)[0]?.href ?? '/classes');
}
