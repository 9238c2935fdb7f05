import { postsApi } from '@rollbook/core/newsfeed/api';
import { faults } from '@rollbook/core/shared/faults';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useWorkspace } from '@/src/state/workspace';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import { ComposerScreen } from './ComposerScreen';
import { FeedScreen } from './FeedScreen';
import { startPostQueue } from './queue/store';

jest.mock('@/components/forms/FormActions', () => {
  const { Button } = jest.requireActual('@/components/ui/Button');
  // The real one needs a navigator around it.
  return { FormActions: ({ form, label }) => <Button label={label} onPress={form.submit} /> };
});

function ComposerOverFeed() {
  const { id } = useWorkspace().user;
  useEffect(() => startPostQueue(id), [id]);
  return (
    <>
      <ComposerScreen type="link" />
      <FeedScreen />
    </>
  );
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a link without a scheme is mended, fails after three retries, and goes with Retry', async () => {
  const api = startStandIn();
  api.on(postsApi.list, () => ({ items: [] }));
  api.on(postsApi.create, () => {
    throw faults.serverError();
  });
  await renderSignedIn(<ComposerOverFeed />, api);
  await screen.findByText(/^No posts yet/);

  press(api.tables.classes[0].name);
  fireEvent.changeText(screen.getByLabelText('Web address'), 'example.com/songs');
  press('Publish');
  await screen.findByText('Pending');
  await screen.findByText('Failed', undefined, { timeout: 20_000, interval: 500 });
  expect(api.callsTo(postsApi.create)).toHaveLength(4);

  api.on(postsApi.create, ({ body }) => body as never);
  press('Retry');
  await waitFor(() => expect(screen.queryAllByText('example.com').length).toBe(0));
  const sent = api.callsTo(postsApi.create).map(({ body }) => body);
  expect(sent).toEqual(Array(5).fill({ ...sent[0], url: 'https://example.com/songs', wholeClass: true }));
});
