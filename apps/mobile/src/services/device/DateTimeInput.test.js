import {dialReading, turnDialTo} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {DateTimeInput} from './DateTimeInput';

const openPicker = (props) => {
  const onChange = jest.fn();
  render(<DateTimeInput label="When" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button', {name: 'When'}));
  return onChange;
};

test.each([
  ['time', '22:00', '23:30', '22:00'],
  ['date', '2027-01-31', '1985-11-02', '31/01/2027'],
])('a %s goes to the dial and back unshifted', (mode, value, choice, text) => {
  const onChange = openPicker({mode, value});
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(dialReading()).toContain(value);
  turnDialTo(choice);
  expect(onChange).toHaveBeenLastCalledWith(choice);
});

test('an empty date starts at its minimum, and cannot go below it', () => {
  const onChange = openPicker({mode: 'date', value: '', min: '2099-03-10'});
  expect(dialReading()).toContain('2099-03-10');
  turnDialTo('2099-03-09');
  expect(onChange).toHaveBeenLastCalledWith('2099-03-10');
});
