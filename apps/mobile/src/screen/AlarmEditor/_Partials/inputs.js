import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {
  FONT,
  FONT_SIZE,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
} from '../../../assets/styles/variables';
import {Chips, Field, Switch, Text} from '../../../components/Common';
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
  date: {fontFamily: FONT.regular, fontSize: FONT_SIZE.lg, color: colors.text},
  time: {fontFamily: FONT.bold, fontSize: FONT_SIZE.xxl, color: colors.heading},
}));

// Gives `children` the form's field, between its label and its error.
export const Labelled = ({form, name, label, children}) => {
  const {
    field,
    fieldState: {error},
  } = useController({control: form.control, name});
  return (
    <View style={layout.tight}>
      <Text variant="strong" aria-hidden>
        {label}
      </Text>
      {children(field)}
      {error && (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          {fieldMessage(error.find?.(Boolean) ?? error.root ?? error)}
        </Text>
      )}
    </View>
  );
};

export const Picker = ({mode, ...props}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <DateTimeInput
      mode={mode}
      placeholder={t('alarmEditor.choose')}
      style={styles.box}
      textStyle={styles[mode]}
      {...props}
    />
  );
};

export const DateChoice = ({min, ...props}) => (
  <Labelled {...props}>
    {({value, onChange}) => (
      <Picker mode="date" label={props.label} {...{value, onChange, min}} />
    )}
  </Labelled>
);

export const Choice = ({options, chipStyle, onChosen, ...props}) => (
  <Labelled {...props}>
    {({value, onChange}) => (
      <Chips
        label={props.label}
        {...{options, value, chipStyle}}
        onChange={(chosen) => {
          onChange(chosen);
          if (chosen !== value) {
            onChosen?.(chosen);
          }
        }}
      />
    )}
  </Labelled>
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
