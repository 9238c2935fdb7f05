import calendarToday from '@iconify-icons/mdi/calendar-today';
import menuDown from '@iconify-icons/mdi/menu-down';
import { weekOf } from '@rollbook/core/calendar/days';
import { monthOf } from '@rollbook/core/shared/dates';
import { id as anId, localDate } from '@rollbook/core/shared/fields';
import { useState } from 'react';
import * as z from 'zod';
import { Row } from '@/components/layout/Flex';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { OptionDialog } from '@/components/ui/Select';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { useAddressState } from '@/src/services/address-state';
import { useToday } from '@/src/state/clock';
import { useClasses, useLocation } from '@/src/state/workspace';
import { MonthView } from './MonthView';
import { useCalendar } from './useCalendar';
import { WeekView } from './WeekView';

const VIEWS = ['month', 'week'] as const;

export function CalendarScreen() {
  const t = useT('calendar');
  const tCommon = useT('common');
  const tShell = useT('menu');
  const today = useToday(useLocation().timeZone);
  const classes = useClasses();
  const [view, setView] = useAddressState('view', z.enum(VIEWS), 'month');
  const [chosen, setChosen] = useAddressState('date', localDate);
  const [classId, setClassId] = useAddressState('classId', anId, '');
  const [filtering, setFiltering] = useState(false);
  const date = chosen ?? today;
  // A class of another location filters nothing.
  const group = classes.find(({ id }) => id === classId);
  const query = useCalendar(view === 'month' ? monthOf(date) : weekOf(date), group?.id);
  const Days = view === 'month' ? MonthView : WeekView;

  return (
    <StaffScreen
      title={tShell('calendar')}
      action={
        <IconButton on="gold" icon={calendarToday} label={tCommon('today')} onPress={() => setChosen(undefined)} />
      }
    >
      <Row wrap spread gap="xs">
        <Row gap="xs">
          {VIEWS.map((each) => (
            <Chip key={each} label={t(each)} selected={each === view} onPress={() => setView(each)} />
          ))}
        </Row>
        {classes.length > 1 && (
          <Chip icon={menuDown} label={group?.name ?? t('allClasses')} onPress={() => setFiltering(true)} />
        )}
      </Row>
      <Days query={query} date={date} today={today} onChange={setChosen} />
      {filtering && (
        <OptionDialog
          title={tCommon('class')}
          options={[
            { value: '', label: t('allClasses') },
            ...classes.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={group?.id ?? ''}
          onChange={setClassId}
          onClose={() => setFiltering(false)}
        />
      )}
    </StaffScreen>
  );
}
