import '@/testing/hermes';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { usePostQueue } from '@/src/features/newsfeed/queue/store';
import { renderSignedIn } from '@/testing/render';
import { SyncScreen } from './SyncScreen';

it('counts unsent posts, and retries them too', async () => {
  await renderSignedIn(<SyncScreen />);
  await screen.findByText('All saved');
  const queue: any = { wake: jest.fn(), retry: jest.fn(async () => undefined) };
  const entry = { id: 'edit', publishes: true, files: [], post: { id: 'post', type: 'text', body: 'Trip on Friday' } };
  const unsent: any = new Map(Object.entries({ waiting: {}, refused: { entry, fault: 'forbidden' } }));
  act(() => usePostQueue.setState({ queue, unsent }));
  expect(screen.getByText('1 Pending · 1 not saved')).toBeTruthy();
  expect(screen.getByText('2 unsent posts')).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByText('Retry now')));
  expect(queue.wake).toHaveBeenCalled();
  expect(screen.getByText('Trip on Friday')).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByText('Retry')));
  expect(queue.retry).toHaveBeenCalledWith('post');
});
