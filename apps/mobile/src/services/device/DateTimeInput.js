import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {formatCalendarDate} from '@telehealth/rules/dates';
import dayjs from 'dayjs';
import {useState} from 'react';
import {Keyboard, Platform, Pressable, StyleSheet, Text} from 'react-native';

// The picker runs in UTC, so no zone or clock change can shift what was chosen.
const MODES = {
  date: {
    format: 'YYYY-MM-DD',
    toInstant: (date) => new Date(`${date}T12:00:00Z`),
    fromInstant: (instant) => instant.toISOString().slice(0, 10),
    show: formatCalendarDate,
  },
  time: {
    format: 'HH:mm',
    toInstant: (time) => new Date(`2024-01-15T${time}:00Z`),
    fromInstant: (instant) => instant.toISOString().slice(11, 16),
    show: (time) => time,
  },
};

// `value`, `min` and `max` are YYYY-MM-DD for a date and HH:mm for a time.
export const DateTimeInput = ({
  mode,
  value,
  onChange,
  min,
  max,
  label,
  placeholder = '',
  style,
  textStyle,
}) => {
  const [isWheelOpen, setWheelOpen] = useState(false);
  const {format, toInstant, fromInstant, show} = MODES[mode];
  const current = value || min || dayjs().format(format);
  const picker = {
    mode,
    value: toInstant(current),
    minimumDate: min ? toInstant(min) : undefined,
    maximumDate: max ? toInstant(max) : undefined,
    timeZoneName: 'UTC',
    onValueChange: (_, instant) => onChange(fromInstant(instant)),
  };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({...picker, is24Hour: true});
      return;
    }
    // The wheel reports only changes, so what it first shows must count too.
    if (!value) {
      onChange(current);
    }
    setWheelOpen(!isWheelOpen);
  };

  const text = value ? show(value) : placeholder;
  return (
    <>
      <Pressable
        role="button"
        accessibilityLabel={label}
        accessibilityValue={{text}}
        onPress={open}
        style={({pressed}) => [styles.field, style, pressed && styles.pressed]}>
        <Text style={textStyle}>{text}</Text>
      </Pressable>
      {isWheelOpen && <DateTimePicker {...picker} display="spinner" />}
    </>
  );
};

const styles = StyleSheet.create({
  field: {justifyContent: 'center'},
  pressed: {opacity: 0.6},
});
