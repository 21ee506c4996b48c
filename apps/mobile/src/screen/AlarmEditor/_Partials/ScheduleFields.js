import {
  ALARM_REPEATS,
  MOST_TIMES_A_DAY,
} from '@telehealth/rules/schemas/alarms';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {Button, IconButton} from '../../../components/Common';
import {WEEK, weekdayName} from '../../../utils/alarmWords';
import {hasOneTime} from './formValues';
import {Choice, DateChoice, FormControl, NumberField, Picker} from './inputs';

const USUAL_TIMES = [
  '20:00',
  '14:00',
  '08:00',
  '22:00',
  '12:00',
  '18:00',
  '06:00',
  '16:00',
  '10:00',
  '00:00',
  '02:00',
  '04:00',
];
const NUMBERS = {
  hours: ['everyHours'],
  days: ['everyDays'],
  cycle: ['daysOn', 'daysOff'],
};
const ENDINGS = ['never', 'afterDays', 'onDate'];

const Times = ({form, repeat}) => {
  const {t} = useTranslation();
  const isSingle = hasOneTime(repeat);
  const label = t(
    repeat === 'hours' ? 'alarmEditor.firstTime' : 'alarmEditor.time',
  );
  return (
    <FormControl form={form} name="times" label={label}>
      {({value: times, onChange, invalid}) => (
        <>
          {times.slice(0, isSingle ? 1 : undefined).map((time, index) => (
            <View key={index} style={layout.row}>
              <View style={layout.fill}>
                <Picker
                  mode="time"
                  label={index === 0 ? label : `${label} ${index + 1}`}
                  value={time}
                  invalid={invalid}
                  onChange={(chosen) =>
                    onChange(
                      times.map((old, at) => (at === index ? chosen : old)),
                    )
                  }
                />
              </View>
              {!isSingle && times.length > 1 && (
                <IconButton
                  icon="close"
                  label={t('alarmEditor.removeTime', {time})}
                  onPress={() =>
                    onChange(times.filter((_, at) => at !== index))
                  }
                />
              )}
            </View>
          ))}
          {!isSingle && times.length < MOST_TIMES_A_DAY && (
            <Button
              variant="text"
              icon="plus"
              title={t('alarmEditor.addTime')}
              onPress={() =>
                onChange([
                  ...times,
                  USUAL_TIMES.find((time) => !times.includes(time)),
                ])
              }
            />
          )}
        </>
      )}
    </FormControl>
  );
};

const ScheduleFields = ({form, today}) => {
  const {t} = useTranslation();
  const [repeat, ends, startDate] = useWatch({
    control: form.control,
    name: ['repeat', 'ends', 'startDate'],
  });
  const optionsFor = (values, group) =>
    values.map((value) => ({value, label: t(`alarmEditor.${group}.${value}`)}));
  // A new rhythm counts from today, not from when the alarm was made.
  const startAfresh = () =>
    startDate < today && form.setValue('startDate', today);

  return (
    <>
      <Times form={form} repeat={repeat} />
      <Choice
        form={form}
        name="repeat"
        label={t('alarmEditor.repeat')}
        options={optionsFor(ALARM_REPEATS, 'repeats')}
        onChosen={startAfresh}
      />
      {repeat === 'custom' && (
        <Choice
          form={form}
          name="days"
          label={t('alarmEditor.days')}
          options={WEEK.map((day) => ({
            value: day,
            label: weekdayName(day, 'ddd'),
            accessibilityLabel: weekdayName(day, 'dddd'),
          }))}
        />
      )}
      {NUMBERS[repeat]?.map((name) => (
        <NumberField key={name} form={form} name={name} />
      ))}
      <DateChoice
        form={form}
        name="startDate"
        label={t(
          repeat === 'once' ? 'alarmEditor.date' : 'alarmEditor.startDate',
        )}
      />
      {repeat !== 'once' && (
        <>
          <Choice
            form={form}
            name="ends"
            label={t('alarmEditor.ends')}
            options={optionsFor(ENDINGS, 'endings')}
          />
          {ends === 'afterDays' && (
            <NumberField form={form} name="courseDays" />
          )}
          {ends === 'onDate' && (
            <DateChoice
              form={form}
              name="endDate"
              label={t('alarmEditor.endDate')}
              min={startDate}
            />
          )}
        </>
      )}
    </>
  );
};

export default ScheduleFields;
