import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Header } from '@/components/layout/Header';
import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { useWorkspace } from '@/src/state/workspace';
import { LocationSwitcher } from './LocationSwitcher';
import { homeFor, mayUse, type Needs } from './menu';
import { goBack, leaveFor } from './navigation';

export interface StaffScreenProps extends Omit<ScreenProps, 'header'> {
  title: string;
  /** The section that this screen belongs to. With it the screen has a Back button, and a switch of location leads there. */
  parent?: string;
  /** One `IconButton` for the header's right end. */
  action?: ReactNode;
  tabs?: ReactNode;
}

/** The frame of a screen behind sign-in, with the location switcher in its header. */
export function StaffScreen({ title, parent, action, tabs, ground = 'gold', ...screen }: StaffScreenProps) {
  const switcher = <LocationSwitcher ground={ground} onSwitch={parent ? () => leaveFor(parent) : undefined} />;
  const header = (
    <Header
      title={title}
      ground={ground}
      context={switcher}
      onBack={parent ? () => goBack(parent) : undefined}
      action={action}
      tabs={tabs}
    />
  );
  return <Screen {...screen} ground={ground} header={header} />;
}

/** Wraps a route's screen, so that its address leads home for a role or module that it is not for. */
export function Only({ children, ...needs }: Needs & { children: ReactNode }) {
  const workspace = useWorkspace();
  return mayUse(workspace, needs) ? children : <Redirect href={homeFor(workspace)} />;
}
