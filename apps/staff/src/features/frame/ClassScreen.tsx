import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFaultText, useT } from '@/src/locales/language';
import { chooseLocation, useClass, useWorkspace, type LocatedClass } from '@/src/state/workspace';
import { classTabsFor, type ClassTab } from './menu';
import { StaffScreen, type StaffScreenProps } from './StaffScreen';

/** Gives a route its class, and makes that class's location the chosen one. Anyone else's class reads "Not allowed". */
export function WithClass({ classId, children }: { classId: string; children: (group: LocatedClass) => ReactNode }) {
  const t = useT('menu');
  const faultText = useFaultText();
  const group = useClass(classId);
  const locationId = useIsFocused() ? group?.locationId : undefined;
  useEffect(() => void (locationId && chooseLocation(locationId)), [locationId]);
  if (group) return children(group);
  return (
    <StaffScreen title={t('classes')} parent="/classes">
      <EmptyState text={faultText('forbidden')} />
    </StaffScreen>
  );
}

interface Props extends Omit<StaffScreenProps, 'title' | 'tabs'> {
  group: LocatedClass;
  tab: ClassTab;
}

/** Class Detail: the frame that each of its tabs renders. */
export function ClassScreen({ group, tab, ...screen }: Props) {
  const t = useT('menu');
  const strip = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const centre = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: layout.x + (layout.width - width) / 2, animated: false });
  const tabs = (
    <ChipStrip ref={strip}>
      {classTabsFor(useWorkspace()).map((each) => (
        <Chip
          key={each}
          label={t(each)}
          selected={each === tab}
          onLayout={each === tab ? centre : undefined}
          onPress={() => each === tab || router.replace(`/class/${group.id}/${each}`)}
        />
      ))}
    </ChipStrip>
  );
  return <StaffScreen parent="/classes" {...screen} title={group.name} tabs={tabs} />;
}
