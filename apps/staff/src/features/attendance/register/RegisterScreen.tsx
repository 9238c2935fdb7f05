import { addDays } from '@rollbook/core/shared/dates';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, useWide } from '@/components/layout/Flex';
import { useContentStyle } from '@/components/layout/Screen';
import { ClassScreen } from '@/src/features/frame/ClassScreen';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import type { LocatedClass } from '@/src/state/workspace';
import { space } from '@/src/theme/tokens';
import { PhonedRequest } from './AboveRows';
import { MainAction, OtherButtons, RollCallButton } from './Actions';
import { ChildList } from './ChildList';
import { DayCard } from './DayCard';
import { Finder, FinderButton } from './Finder';
import { HandOver } from './HandOver';
import { RegisterProvider } from './RegisterProvider';
import { useRegisterStore } from './store';
import { Swipe } from './Swipe';
import { UndoBar } from './UndoBar';
import { useRoomy } from './useRoomy';

function Body() {
  const wide = useWide();
  const roomy = useRoomy();
  const store = useRegisterStore();
  const step = useCallback((days: number) => store.goTo(addDays(store.sheet().date, days)), [store]);
  return (
    <>
      <Column style={[useContentStyle(), styles.fixed]}>
        <DayCard>
          {wide && (
            <Row wrap style={styles.buttons}>
              <Row style={styles.fill}>
                <MainAction />
              </Row>
              <RollCallButton />
              {roomy && <OtherButtons />}
            </Row>
          )}
        </DayCard>
        <Finder />
      </Column>
      <Swipe onSwipe={step}>
        <ChildList />
      </Swipe>
      <UndoBar />
      <PhonedRequest />
      <HandOver />
    </>
  );
}

interface Props {
  group: LocatedClass;
  /** It is the Attendance tab itself, not a tab of Class Detail. */
  home?: boolean;
}

export function RegisterScreen({ group, home }: Props) {
  const wide = useWide();
  const frame = {
    scroll: false,
    action: !wide && <FinderButton />,
    footer: !wide && (
      <>
        <MainAction />
        <RollCallButton />
      </>
    ),
    children: <Body />,
  };
  return (
    <RegisterProvider key={group.id} group={group}>
      {home ? <StaffScreen title={group.name} {...frame} /> : <ClassScreen group={group} tab="attendance" {...frame} />}
    </RegisterProvider>
  );
}

const styles = StyleSheet.create({
  fixed: { gap: 6, paddingBottom: space.xs },
  fill: { flexGrow: 1, flexBasis: 300 },
  buttons: { padding: space.md, paddingTop: space.xs },
});
