import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform } from 'react-native';
import { AboveKeyboard } from '@/components/layout/AboveKeyboard';
import { safeFileName } from '@/src/services/files';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { MOST_GROWTH, TextGrowth } from './text-scale';
import { useConfirm } from './useConfirm';

const named = (name) => screen.getByRole('button', { name });

it('ignores a second tap on the same spot of another control, and counts every other quick tap', () => {
  const pressed = [];
  const labels = ['Reject', 'Anna', 'Bence'];
  render(
    <>
      {labels.map((label) => (
        <Button key={label} label={label} onPress={() => pressed.push(label)} />
      ))}
    </>,
  );
  const tap = (name, timestamp, pageY) =>
    fireEvent.press(named(name), { currentTarget: name, nativeEvent: { timestamp, pageX: 300, pageY } });

  tap('Reject', 1000, 400);
  tap('Anna', 1200, 405);
  expect(pressed).toEqual(['Reject']);
  tap('Anna', 1500, 405);
  tap('Bence', 1600, 465);
  tap('Bence', 1700, 465);
  expect(pressed).toEqual(['Reject', 'Anna', 'Bence', 'Bence']);
});

it("asks a dialog's question inside the dialog's own modal", async () => {
  const answers = [];
  function Asking() {
    const [confirm, question] = useConfirm();
    const ask = async () => answers.push(await confirm({ title: 'Discard it?', action: 'Discard' }));
    return (
      <Dialog title="Add class" onClose={ask}>
        {question}
      </Dialog>
    );
  }
  render(<Asking />);
  const pressBack = () => act(async () => void screen.UNSAFE_getByType(Modal).props.onRequestClose());

  await pressBack();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.queryByText('Add class')).toBeNull();
  await pressBack();
  expect(screen.getByText('Add class')).toBeTruthy();
  await pressBack();
  await act(async () => fireEvent.press(named('Discard')));
  expect(answers).toEqual([false, true]);
});

it('leaves no room for a keyboard that Android has hidden', async () => {
  render(<AboveKeyboard />);
  const isEnabled = () => screen.UNSAFE_getByType(KeyboardAvoidingView).props.enabled;
  const report = (event, screenY) => act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));
  await report('keyboardDidShow', 500);
  expect(isEnabled()).toBe(true);
  await report('keyboardDidHide', 770);
  expect(isEnabled()).toBe(Platform.OS === 'ios');
});

it("gives a file a name that Android's file addresses accept", () => {
  expect(safeFileName('Včelky [1/A] ^{x}.csv')).toBe('Včelky -1-A- --x-.csv');
});

it('lets large text grow less in a bar than in a dialog that the bar opens', () => {
  render(
    <TextGrowth value={MOST_GROWTH.bar}>
      <Text>Today</Text>
      <Dialog title="Choose a day" onClose={jest.fn()} />
    </TextGrowth>,
  );
  const limitOf = (text) => screen.getByText(text, { includeHiddenElements: true }).props.maxFontSizeMultiplier;
  expect([limitOf('Today'), limitOf('Choose a day')]).toEqual([1.2, 2]);
});
