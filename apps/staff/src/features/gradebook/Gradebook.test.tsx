import { gradebookApi } from '@rollbook/core/gradebook/api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import { GradebookScreen } from './GradebookScreen';

it('keeps a grade that could not be saved, also past leaving the screen, and sends it on Retry', async () => {
  const api = startStandIn();
  const [{ id: classId }] = api.tables.classes;
  const [anna] = api.tables.children;
  const sharing = { id: classId, classId, name: 'Sharing', date: '2027-03-01', scale: 'qualifier' } as const;
  const grades = [];
  api.on(gradebookApi.list, () => ({
    items: [{ ...sharing, grades, average: null }],
    children: [{ ...anna, left: false, average: null }],
  }));
  api.on(gradebookApi.grade, ({ params, body }) => {
    grades.push({ ...params, value: body.value, comment: null });
    return grades[0];
  });
  const visit = (key) => (
    <WithClass classId={classId}>{(group) => <GradebookScreen key={key} group={group} />}</WithClass>
  );
  await renderSignedIn(visit('first'), api);

  fireEvent(await screen.findByLabelText('Anna Adler, Sharing'), 'focus');
  api.switches.offline = true;
  await act(async () => fireEvent.press(screen.getByText('Needs support')));
  await screen.findByText("Not saved: Anna Adler, Sharing. You're offline");

  api.switches.offline = false;
  await act(async () => screen.rerender(visit('second')));
  expect(screen.getByDisplayValue('Needs support')).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByText('Retry')));
  await waitFor(() => expect(grades).toMatchObject([{ childId: anna.id, value: 'needsSupport' }]));
  expect(screen.queryByText(/^Not saved/)).toBeNull();
  expect(screen.getByDisplayValue('Needs support')).toBeTruthy();
});
