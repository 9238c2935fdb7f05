import accountGroup from '@iconify-icons/mdi/account-group-outline';
import accountTie from '@iconify-icons/mdi/account-tie-outline';
import calendar from '@iconify-icons/mdi/calendar-month-outline';
import calendarStar from '@iconify-icons/mdi/calendar-star';
import contactCard from '@iconify-icons/mdi/card-account-phone-outline';
import chart from '@iconify-icons/mdi/chart-bar';
import chat from '@iconify-icons/mdi/chat-outline';
import clipboardCheck from '@iconify-icons/mdi/clipboard-check-outline';
import cog from '@iconify-icons/mdi/cog-outline';
import newspaper from '@iconify-icons/mdi/newspaper-variant-outline';
import receipt from '@iconify-icons/mdi/receipt-text-outline';
import type { Workspace } from '@rollbook/core/accounts/schema';
import type { TextKey } from '@rollbook/core/locales/translator';
import type { ModuleName } from '@rollbook/core/shared/modules';
import type { IconData } from '@/components/ui/Icon';

type Label = TextKey<'menu'>;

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
  { label: 'newsfeed', href: '/newsfeed', icon: newspaper, group: 'classroom', tab: true, module: 'newsfeed' },
  {
    label: 'attendance',
    href: '/attendance',
    icon: clipboardCheck,
    group: 'classroom',
    tab: true,
    module: 'attendance',
  },
  { label: 'classes', href: '/classes', icon: accountGroup, group: 'classroom', tab: true },
  { label: 'calendar', href: '/calendar', icon: calendar, group: 'classroom', module: 'calendar' },
  { label: 'events', href: '/events', icon: calendarStar, group: 'classroom', module: 'events' },
  { label: 'chat', href: '/chat', icon: chat, group: 'classroom', tab: true, module: 'chat' },
  { label: 'staff', href: '/staff', icon: accountTie, group: 'office', managerOnly: true },
  { label: 'contacts', href: '/contacts', icon: contactCard, group: 'office', managerOnly: true },
  { label: 'billing', href: '/invoices', icon: receipt, group: 'office', module: 'billing', managerOnly: true },
  { label: 'reports', href: '/reports', icon: chart, group: 'office', module: 'reports', managerOnly: true },
  { label: 'settings', href: '/settings', icon: cog, group: 'office' },
];

/** Each is a route under `/class/[classId]/`. */
const CLASS_TABS = [
  { label: 'children' },
  { label: 'timetable', module: 'timetable' },
  { label: 'attendance', module: 'attendance' },
  { label: 'gradebook', module: 'gradebook' },
  { label: 'gallery', module: 'gallery' },
] as const satisfies (Needs & {
  label: Label;
})[];
export type ClassTab = (typeof CLASS_TABS)[number]['label'];

/** The section of each screen that is not in the menu, by its address. The first match counts. */
const SECTIONS_BY_ADDRESS: [RegExp, string][] = [
  [/^\/(class\/[^/]+\/(attendance|month)|today|roll-call|requests|sync)/, '/attendance'],
  [/^\/(class|child|album|import)/, '/classes'],
  [/^\/post/, '/newsfeed'],
  [/^\/event/, '/events'],
  [/^\/(invoice|plan)/, '/invoices'],
  [/^\/(location|deletion-requests)/, '/settings'],
];

export const sectionOf = (pathname: string): string | undefined =>
  SECTIONS_BY_ADDRESS.find(([address]) => address.test(pathname))?.[1] ??
  MENU.find(({ href }) => pathname.startsWith(href))?.href;

export const mayUse = (workspace: Workspace, { module, managerOnly }: Needs): boolean =>
  (!module || workspace.institution.enabledModules.includes(module)) && (!managerOnly || workspace.role === 'manager');

export const menuFor = (workspace: Workspace) => MENU.filter((item) => mayUse(workspace, item));

export const classTabsFor = (workspace: Workspace): ClassTab[] =>
  CLASS_TABS.filter((tab) => mayUse(workspace, tab as Needs)).map((tab) => tab.label);

export function homeFor(workspace: Workspace): string {
  const isNew = workspace.role === 'manager' && workspace.classes.length === 0;
  return isNew ? '/classes' : (menuFor(workspace)[0]?.href ?? '/classes');
}
