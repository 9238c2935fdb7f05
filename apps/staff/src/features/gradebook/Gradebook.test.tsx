import { gradebookApi } from '@rollbook/core/gradebook/api';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { usePostBacklog } from '@/src/state/post-backlog';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import { GradebookScreen } from './GradebookScreen';
import { startGradeQueue } from './queue';

async function openGradebook() {
  const api = startStandIn();
  const [{ id: classId }] = api.tables.classes;
  const children = api.tables.children.map((child) => ({ ...child, left: false, average: null }));
  const sharing = { id: classId, classId, name: 'Sharing', date: '2027-03-01', scale: 'qualifier' } as const;
  const grades = children.map(({ id }) => ({ assessmentId: classId, childId: id, value: null, comment: null }));
  api.on(gradebookApi.list, () => ({ items: [{ ...sharing, grades, average: null }], children }));
  api.on(gradebookApi.grade, ({ params, body }) => {
    const held = grades.find(({ childId }) => childId === params.childId);
    const { value = held.value, comment = held.comment } = mergeEdit(held, body);
    return Object.assign(held, { value, comment });
  });
  await renderSignedIn(<WithClass classId={classId}>{(group) => <GradebookScreen group={group} />}</WithClass>, api);
  const start = () => startGradeQueue(api.tables.user.id);
  const stop = await act(async () => start());
  fireEvent(await screen.findByLabelText('Anna Adler, Sharing'), 'focus');
  return { api, anna: grades[0], restart: () => act(async () => void (stop(), start())) };
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('keeps a grade and its comment through a network cut and a restart, and sends them by itself', async () => {
  const { api, anna, restart } = await openGradebook();
  api.switches.offline = true;
  await press('Needs support');
  await press('Comment: Anna Adler');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Getting there');
  await press('Save');
  await screen.findByText(/^Pending: 2/);
  expect(usePostBacklog.getState()).toEqual({ pending: 2, failed: 0 });
  expect(screen.getByDisplayValue('Needs support')).toBeTruthy();

  api.switches.offline = false;
  await restart();
  await waitFor(() => expect(anna).toMatchObject({ value: 'needsSupport', comment: 'Getting there' }));
  await waitFor(() => expect(usePostBacklog.getState()).toEqual({ pending: 0, failed: 0 }));
});

it("shows a colleague's grade beside one's own, and replaces it only on Use mine", async () => {
  const { anna } = await openGradebook();
  anna.value = 'excellent';
  await press('Good');
  await screen.findByText('Not saved: Anna Adler, Sharing: Good. Somebody else changed it to “Excellent” first.');
  expect(anna.value).toBe('excellent');
  await press('Use mine');
  await waitFor(() => expect(anna.value).toBe('good'));
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});
