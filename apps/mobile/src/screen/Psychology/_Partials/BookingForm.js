import {useNavigation} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  Button,
  Notice,
  QueryState,
  Screen,
  Switch,
  Text,
} from '../../../components/Common';
import {useCloseScreen} from '../../../hook/useCloseScreen';
import i18n from '../../../locales';
import {requestNotificationPermission} from '../../../services/device/notifications';
import {bookSession, moveSession, slotsQuery} from '../../../services/sessions';
import {ask} from '../../../utils/feedback';
import {formatDate} from '../../../utils/format';
import {problemMessage} from '../../../utils/problems';
import {describeStart} from '../../../utils/sessions';
import {ROUTES} from '../../../variables/routes';
import PsychologistPicker from './PsychologistPicker';
import SlotPicker from './SlotPicker';

const announceRequest = async (session) => {
  const dates = (session.skipped ?? []).map(formatDate).join(', ');
  await ask({
    title: i18n.t('book.requested'),
    message: [
      `${describeStart(session)} · ${session.psychologist.name}`,
      i18n.t('book.requestedHint'),
      dates && i18n.t('book.skipped', {dates}),
    ]
      .filter(Boolean)
      .join('\n\n'),
  });
  await requestNotificationPermission();
};

const BookingForm = ({title, psychologists, moving}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const close = useCloseScreen();
  const [psychologistId, setPsychologistId] = useState(
    moving?.psychologistId ?? psychologists.find(({lastSeen}) => lastSeen)?.id,
  );
  // The id stays with the choice, so that a retry can't book twice.
  const [choice, setChoice] = useState({});
  const [weekly, setWeekly] = useState(false);
  const slots = useQuery(slotsQuery(psychologistId));
  const slot = slots.data?.find(({startsAt}) => startsAt === choice.startsAt);

  const request = useMutation({
    mutationFn: ({startsAt, psychologistId: id}) =>
      moving
        ? moveSession(moving.id, {startsAt, psychologistId: id})
        : bookSession({...choice, psychologistId: id, weekly}),
    onSuccess: (session) => {
      if (navigation.isFocused()) {
        navigation.popTo(ROUTES.PSYCHOLOGY);
      } else {
        close();
      }
      announceRequest(session);
    },
  });
  const choose = (startsAt) => {
    request.reset();
    setChoice({startsAt, id: uuid.v4()});
  };

  const footer = (
    <>
      {request.error && (
        <Notice tone="danger">{problemMessage(request.error)}</Notice>
      )}
      {slot && (
        <Text variant="strong" center>
          {describeStart(slot)}
        </Text>
      )}
      <Button
        title={t(slot ? 'book.request' : 'book.chooseTime')}
        disabled={!slot}
        loading={request.isPending}
        onPress={() => request.mutate(slot)}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {moving && (
        <Notice>{t('book.keepsOld', {when: describeStart(moving)})}</Notice>
      )}
      <PsychologistPicker
        psychologists={psychologists}
        value={psychologistId}
        onChange={setPsychologistId}
      />
      <QueryState query={slots}>
        {(free) => (
          <SlotPicker slots={free} value={slot?.startsAt} onChange={choose} />
        )}
      </QueryState>
      {!moving && (
        <Switch
          label={t('book.weekly')}
          hint={t('book.weeklyHint')}
          value={weekly}
          onChange={setWeekly}
        />
      )}
    </Screen>
  );
};

export default BookingForm;
