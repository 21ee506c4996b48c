import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {makeStyles} from '../../../assets/styles/theme';
import {
  FONT,
  FONT_SIZE,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
} from '../../../assets/styles/variables';
import {Chips, Field, Labelled, Switch} from '../../../components/Common';
import {DateTimeInput} from '../../../services/device/DateTimeInput';
import {fieldMessage} from '../../../utils/problems';

const useStyles = makeStyles(({colors}) => ({
  box: {
    minHeight: TOUCH_TARGET,
    padding: SPACE.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    borderColor: colors.muted,
  },
  invalid: {borderColor: colors.danger},
  date: {fontFamily: FONT.regular, fontSize: FONT_SIZE.lg, color: colors.text},
  time: {fontFamily: FONT.bold, fontSize: FONT_SIZE.xxl, color: colors.heading},
}));

// Gives `children` the form's field, between its label and its error.
export const FormControl = ({form, name, label, children}) => {
  const {
    field,
    fieldState: {error},
  } = useController({control: form.control, name});
  // A list's error is on one of its items, or on the whole.
  const message = fieldMessage(error?.find?.(Boolean) ?? error?.root ?? error);
  return (
    <Labelled label={label} error={message}>
      {children({...field, invalid: Boolean(error)})}
    </Labelled>
  );
};

export const Picker = ({mode, invalid, ...props}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <DateTimeInput
      mode={mode}
      placeholder={t('alarmEditor.choose')}
      style={[styles.box, invalid && styles.invalid]}
      textStyle={styles[mode]}
      {...props}
    />
  );
};

export const DateChoice = ({min, ...props}) => (
  <FormControl {...props}>
    {({value, onChange, invalid}) => (
      <Picker
        mode="date"
        label={props.label}
        {...{value, onChange, invalid, min}}
      />
    )}
  </FormControl>
);

export const Choice = ({options, onChosen, ...props}) => (
  <FormControl {...props}>
    {({value, onChange}) => (
      <Chips
        label={props.label}
        options={options}
        value={value}
        onChange={(chosen) => {
          onChange(chosen);
          if (chosen !== value) {
            onChosen?.();
          }
        }}
      />
    )}
  </FormControl>
);

export const Toggle = ({form, name, ...props}) => {
  const {field} = useController({control: form.control, name});
  return <Switch value={field.value} onChange={field.onChange} {...props} />;
};

export const NumberField = ({name, ...props}) => {
  const {t} = useTranslation();
  return (
    <Field
      name={name}
      label={t(`alarmEditor.${name}`)}
      inputMode="numeric"
      maxLength={7}
      selectTextOnFocus
      {...props}
    />
  );
};
