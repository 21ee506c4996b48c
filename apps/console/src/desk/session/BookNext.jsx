import {Button, Checkbox, NativeSelect, Text} from '@mantine/core';
import {IconCalendarPlus} from '@tabler/icons-react';
import {DAY} from '@telehealth/rules/dates';
import {bookingInput} from '@telehealth/rules/schemas/psychology';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog.jsx';
import {Empty} from '../../components/Empty.jsx';
import {Field} from '../../components/Field.jsx';
import {Form} from '../../components/Form.jsx';
import {QueryState} from '../../components/QueryState.jsx';
import {useApiForm} from '../../hooks/useApiForm.js';
import {api, serverNow} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';
import {notifyDone} from '../../utils/notify.js';
import {useSessions, useSlots} from './queries.js';
import {describeDay, describeHours, describeWhen} from './sessions.js';

const BookingForm = ({session, slots, onClose}) => {
  const {t} = useTranslation();
  const {memberId} = session;
  const aWeekOn = +new Date(session.startsAt) + 7 * DAY;
  const booked = useSessions({memberId}).data?.find(
    ({id, state, startsAt}) =>
      id !== session.id &&
      state === 'confirmed' &&
      new Date(startsAt) > serverNow(),
  );
  const [id] = useState(() => crypto.randomUUID());
  const form = useApiForm({
    schema: bookingInput,
    defaultValues: {
      startsAt: (
        slots.find(({startsAt}) => new Date(startsAt) >= aWeekOn) ?? slots[0]
      ).startsAt,
      weekly: false,
    },
    submit: (booking) =>
      api
        .post('/api/sessions', {...booking, id, memberId})
        .finally(() => refetch('sessions')),
    onSuccess: (made) => {
      const days = made.skipped.map(describeDay).join('; ');
      notifyDone(
        t(days ? 'session.bookedSkipping' : 'session.booked', {
          when: describeWhen(made),
          days,
        }),
      );
      onClose();
    },
  });
  const startsAt = form.watch('startsAt');
  const days = Map.groupBy(slots, (slot) => describeDay(slot.startsAt));
  const day = describeDay(startsAt);
  const times = (days.get(day) ?? []).map((slot) => ({
    value: slot.startsAt,
    label: describeHours(slot),
  }));
  // A time taken meanwhile stays shown, or the list would seem to hold another choice.
  const taken = times.some(({value}) => value === startsAt)
    ? []
    : [{value: startsAt, label: t('session.slotGone'), disabled: true}];
  return (
    <Form form={form} submitLabel={t('session.book')} onCancel={onClose}>
      {booked && (
        <Text>{t('session.alreadyBooked', {when: describeWhen(booked)})}</Text>
      )}
      <NativeSelect
        label={t('session.day')}
        data={
          days.has(day)
            ? [...days.keys()]
            : [{value: day, label: day, disabled: true}, ...days.keys()]
        }
        value={day}
        onChange={(event) =>
          form.setValue('startsAt', days.get(event.target.value)[0].startsAt)
        }
      />
      <Field
        name="startsAt"
        as={NativeSelect}
        label={t('session.time')}
        data={[...taken, ...times]}
      />
      <Field name="weekly" as={Checkbox} label={t('session.repeatWeekly')} />
    </Form>
  );
};

const BookingDialog = ({session, onClose}) => {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t('session.bookFor', {name: session.member.name})}
      onClose={onClose}>
      <QueryState query={useSlots()}>
        {(slots) =>
          slots.length > 0 ? (
            <BookingForm session={session} slots={slots} onClose={onClose} />
          ) : (
            <Empty>{t('session.noSlots')}</Empty>
          )
        }
      </QueryState>
    </Dialog>
  );
};

export const BookNext = ({session}) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="light"
        leftSection={<IconCalendarPlus size={18} aria-hidden />}
        onClick={() => setOpen(true)}>
        {t('session.bookNext')}
      </Button>
      {open && (
        <BookingDialog session={session} onClose={() => setOpen(false)} />
      )}
    </>
  );
};
