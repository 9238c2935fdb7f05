import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateField } from './DatePicker';

it.each([
  ['4/3/2022', '2022-03-04'],
  [' 4. 3. 2022', '2022-03-04'],
  ['2022.03.04.', '2022-03-04'],
  ['31/02/2022', '31/02/2022'],
])('reads the typed date "%s" as %s', (typed, expected) => {
  const onChange = jest.fn();
  render(<DateField label="Born" value="" today="2027-03-01" onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Born'), typed);
  expect(onChange).toHaveBeenLastCalledWith(expected);
});

it('picks a day from the calendar', async () => {
  const onChange = jest.fn();
  render(<DateField label="Born" value="" today="2027-03-01" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Open the calendar'));
  fireEvent.press(await screen.findByLabelText(/ 28 March 2027/, {}, { timeout: 30_000 }));
  expect(onChange).toHaveBeenLastCalledWith('2027-03-28');
});
