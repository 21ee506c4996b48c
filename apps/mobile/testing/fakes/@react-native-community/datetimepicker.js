import {Platform, View} from 'react-native';
import {deviceState} from '../../deviceState';

const PHONE_UTC_OFFSET_MS = -3 * 3_600_000;

const shown = deviceState('dateTimePicker', {picker: null});

const offsetOf = ({timeZoneName}) =>
  timeZoneName === 'UTC' ? 0 : PHONE_UTC_OFFSET_MS;

// What the open picker's dial reads: YYYY-MM-DDTHH:mm.
export const dialReading = () =>
  new Date(shown.picker.value.getTime() + offsetOf(shown.picker))
    .toISOString()
    .slice(0, 16);

// Turns the dial to a date or a time. The other half stays, as in the library.
export const turnDialTo = (choice) => {
  const {picker} = shown;
  const [date, time] = dialReading().split('T');
  const reading =
    picker.mode === 'date' ? `${choice}T${time}` : `${date}T${choice}`;
  const timestamp = Math.min(
    Math.max(
      Date.parse(`${reading}Z`) - offsetOf(picker),
      picker.minimumDate ?? -Infinity,
    ),
    picker.maximumDate ?? Infinity,
  );
  picker.onValueChange({nativeEvent: {timestamp}}, new Date(timestamp));
};

const open = (picker) => {
  if (Number.isNaN(picker.value.getTime())) {
    throw new Error('A date or time must be specified as `value` prop.');
  }
  shown.picker = picker;
};

export const DateTimePickerAndroid = {
  open: (picker) => Platform.OS === 'android' && open(picker),
};

const DateTimePicker = (picker) => {
  open(picker);
  return <View testID="date-time-wheel" />;
};

export default DateTimePicker;
