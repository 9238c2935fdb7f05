import { closuresApi } from '@rollbook/core/closures/api';
import { eventsApi } from '@rollbook/core/events/api';
import { timetableApi } from '@rollbook/core/timetable/api';
import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { CalendarScreen } from '@/src/features/calendar/CalendarScreen';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import { StartLesson } from './StartLesson';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

const ID = '5f0c7a52-6f0e-4d56-9d3c-0c1f3f1f7a11';
const LINK = 'https://meet.example.com/bees';
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('opens the link once on a double tap, says when the class was not told, and tells it on Retry', async () => {
  const api = await renderSignedIn(<StartLesson id={ID} url={LINK} />);
  api.on(timetableApi.start, () => ({ remoteUrl: LINK, posted: true }));
  api.switches.offline = true;
  press('Start lesson');
  press('Start lesson');
  await screen.findByText("The class has not been told. You're offline");
  api.switches.offline = false;
  press('Retry');
  await screen.findByText('The class has been told that the lesson is live');
  expect(api.callsTo(timetableApi.start)).toHaveLength(1);
  expect(jest.mocked(openBrowserAsync).mock.calls).toEqual([[LINK]]);
});

it.each([
  ['timetable', timetableApi.list, eventsApi.list],
  ['events', eventsApi.list, timetableApi.list],
] as const)('asks only for the %s while the other module is off', async (module, asked, skipped) => {
  const api = startStandIn();
  api.tables.institution.enabledModules = ['calendar', module];
  Object.assign(api.tables.locations[0], { earlierWeekdays: [] });
  for (const list of [closuresApi.list, asked]) api.on(list, () => ({ items: [] }));
  await renderSignedIn(<CalendarScreen />, api);
  press('Week');
  expect(await screen.findAllByText('Nothing planned')).toHaveLength(5);
  expect(api.callsTo(asked)).not.toEqual([]);
  expect(api.callsTo(skipped)).toEqual([]);
});
