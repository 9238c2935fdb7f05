import { useClass, useClasses, useIsManager } from '@/src/state/workspace';
import { RegisterScreen } from './register/RegisterScreen';
import { TodayScreen } from './today/TodayScreen';

/** A teacher with one class here goes straight to its register. */
export function AttendanceTab() {
  const classes = useClasses();
  const manager = useIsManager();
  const only = useClass(!manager && classes.length === 1 ? classes[0]?.id : undefined);
  return only ? <RegisterScreen home group={only} /> : <TodayScreen />;
}
