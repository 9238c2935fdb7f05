import { headcountOf, locationDay } from '@rollbook/core/attendance/today/location-day';
import { groupBy } from '@rollbook/core/shared/collections';
import { Column } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useFormats, useT } from '@/src/locales/language';
import { todayIn } from '@/src/state/clock';
import { chooseLocation, useLocation, useWorkspace } from '@/src/state/workspace';
import { classRows } from './class-rows';
import { useEveryRegister } from './useEveryRegister';
import { useHeadcountText } from './useHeadcountText';

/** A manager's headcount of every location, each on its own today. A row switches to that location. */
export function AllLocations() {
  const t = useT('today');
  const shared = useT('tally');
  const rollCall = useT('rollCall');
  const formats = useFormats();
  const headcountText = useHeadcountText();
  const { locations, classes } = useWorkspace();
  const chosen = useLocation();
  const registers = new Map(useEveryRegister()?.map((register) => [register.classId, register]));
  const classesAt = groupBy(
    classes.filter((each) => !each.archived),
    (each) => each.locationId,
  );

  const places = locations.map(({ id, name, timeZone }) => {
    const today = todayIn(timeZone);
    const groups = classesAt.get(id) ?? [];
    const lists = groups
      .flatMap((group) => registers.get(group.id) ?? [])
      .map((each) => classRows(each, today, formats));
    return { id, name, complete: lists.length === groups.length, headcount: headcountOf(locationDay(lists, today)) };
  });
  const hereNow = places.reduce((sum, place) => sum + place.headcount.hereNow, 0);

  return (
    <Card hero label={t('allLocations')} title={t('hereNow', { count: hereNow })}>
      <Column gap="sm">
        {places.map(({ id, name, complete, headcount }) => (
          <ListRow
            key={id}
            inset
            title={name}
            detail={headcountText(headcount)}
            aside={
              complete ? (
                headcount.notMarked > 0 && (
                  <Pill tone="waiting" label={shared('notMarked', { count: headcount.notMarked })} />
                )
              ) : (
                <Pill tone="bad" label={rollCall('incomplete')} />
              )
            }
            onPress={id === chosen.id ? undefined : () => chooseLocation(id)}
          />
        ))}
      </Column>
    </Card>
  );
}
