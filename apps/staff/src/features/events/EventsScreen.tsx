import calendarStar from '@iconify-icons/mdi/calendar-star';
import plus from '@iconify-icons/mdi/plus';
import { eventsApi } from '@rollbook/core/events/api';
import { whenText } from '@rollbook/core/events/text';
import { router } from 'expo-router';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useLanguage, useT } from '@/src/locales/language';
import { useAddressState } from '@/src/services/address-state';
import { usePagedApi } from '@/src/services/queries';
import { useLocation } from '@/src/state/workspace';
import { useClassNames } from '@/src/features/audience/useClassNames';

const PERIODS = ['upcoming', 'past'] as const;

export function EventsScreen() {
  const t = useT('events');
  const words = useT('eventWords');
  const language = useLanguage();
  const audience = useClassNames();
  const [when, setWhen] = useAddressState('when', z.enum(PERIODS), 'upcoming');
  const query = usePagedApi(eventsApi.list, { query: { locationId: useLocation().id, when } });
  const add = <Button icon={plus} label={t('add')} onPress={() => router.push('/event/new')} />;
  const tabs = (
    <ChipStrip>
      {PERIODS.map((each) => (
        <Chip key={each} label={words(each)} selected={each === when} onPress={() => setWhen(each)} />
      ))}
    </ChipStrip>
  );
  return (
    <StaffScreen title={useT('menu')('events')} tabs={tabs} scroll={false}>
      <PagedList
        narrow
        query={query}
        header={query.data?.length ? add : null}
        empty={
          <EmptyState icon={calendarStar} text={t(when === 'past' ? 'nonePast' : 'noneUpcoming')}>
            {add}
          </EmptyState>
        }
        renderItem={(event) => (
          <ListRow
            icon={calendarStar}
            title={event.title}
            detail={whenText(event, language)}
            onPress={() => router.push(`/event/${event.id}`)}
          >
            <Text variant="small" color="bronze" numberOfLines={2}>
              {[audience(event.classIds), event.place].filter(Boolean).join(' · ')}
            </Text>
          </ListRow>
        )}
      />
    </StaffScreen>
  );
}
