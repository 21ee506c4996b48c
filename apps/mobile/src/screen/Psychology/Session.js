import {LET_DOWN_REASONS, isLiveSession} from '@telehealth/rules/sessions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {
  Button,
  EmptyState,
  Notice,
  QueryState,
  Screen,
  Text,
  useWhenActive,
} from '../../components/Common';
import {useSession, useSessions} from '../../hook/useSessions';
import {useTalkNow} from '../../hook/useTalkNow';
import {useUnread} from '../../hook/useUnread';
import {serverNow} from '../../services/clock';
import {addToCalendar} from '../../services/device/calendar';
import {showChatOf} from '../../utils/careNavigation';
import {toast} from '../../utils/feedback';
import {formatDay, formatTime} from '../../utils/format';
import {credentialsOf} from '../../utils/people';
import {calendarEventOf} from '../../utils/sessions';
import {withUnread} from '../../utils/unread';
import {ROUTES} from '../../variables/routes';
import SessionActions from './_Partials/SessionActions';
import SessionCard from './_Partials/SessionCard';

const Cancellation = ({session: {cancelReason, cancelNote}}) => {
  const {t} = useTranslation();
  const {start, starting} = useTalkNow();
  const talkNow = useWhenActive()(start);
  const letDown = LET_DOWN_REASONS.includes(cancelReason);
  return (
    <Notice
      tone="warning"
      title={t(`session.reason.${cancelReason}`)}
      action={
        letDown && (
          <>
            <Button
              title={t('psychology.talkNow')}
              loading={starting}
              onPress={talkNow}
            />
            <Text variant="caption">{t('psychology.disclaimer')}</Text>
          </>
        )
      }>
      {cancelNote}
    </Notice>
  );
};

const Details = ({session, navigation}) => {
  const {t} = useTranslation();
  const {state, startsAt, endsAt, psychologist, threadId} = session;
  const live = isLiveSession(session);
  const saveDate = () =>
    addToCalendar(
      calendarEventOf(session, t('session.calendarTitle'), serverNow()),
    ).catch(() => toast(t('session.noCalendar')));
  const unread = useUnread(threadId);
  const link = (icon, title, onPress) => (
    <Button variant="outline" icon={icon} title={title} onPress={onPress} />
  );
  return (
    <>
      <View style={layout.stack}>
        <SessionCard plain session={session} />
        <View>
          <Text>
            {t('session.span', {
              day: formatDay(startsAt),
              from: formatTime(startsAt),
              to: formatTime(endsAt),
            })}
          </Text>
          {psychologist && (
            <Text color="muted">{credentialsOf(psychologist)}</Text>
          )}
        </View>
      </View>
      {state === 'cancelled' && <Cancellation session={session} />}
      <View style={layout.stack}>
        {live && <SessionActions full session={session} />}
        {state === 'confirmed' &&
          link('calendar-export', t('session.addToCalendar'), saveDate)}
        {threadId &&
          link('chat', withUnread(t('chat.psychology.title'), unread), () =>
            showChatOf({kind: 'psychology', threadId}),
          )}
        {state === 'done' &&
          link('clipboard-text', t('call.openRecord'), () =>
            navigation.navigate(ROUTES.RECORD),
          )}
        {!live &&
          link('calendar-plus', t('book.title'), () =>
            navigation.navigate(ROUTES.BOOK_SESSION),
          )}
      </View>
    </>
  );
};

const Session = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const session = useSession(params.id);
  return (
    <Screen title={t('session.title')}>
      <QueryState query={useSessions()}>
        {() =>
          session ? (
            <Details {...{session, navigation}} />
          ) : (
            <EmptyState
              icon="calendar-blank"
              title={t('session.gone')}
              action={{
                title: t('sessions.title'),
                onPress: () => navigation.replace(ROUTES.SESSIONS),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default Session;
