import {useNavigation} from '@react-navigation/native';
import {isLiveSession} from '@telehealth/rules/sessions';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, QueryState, Section, Text} from '../../../components/Common';
import {useNow} from '../../../hook/useNow';
import {splitSessions} from '../../../utils/sessions';
import {ROUTES} from '../../../variables/routes';
import SessionActions from './SessionActions';
import SessionCard from './SessionCard';

const MOST_SHOWN = 3;

const Upcoming = ({query}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {upcoming} = splitSessions(query.data ?? [], useNow());
  const next = upcoming.find(isLiveSession);
  const book = {
    title: t('book.title'),
    onPress: () => navigation.navigate(ROUTES.BOOK_SESSION),
  };
  const list = upcoming.slice(0, MOST_SHOWN).map((session) => (
    <Fragment key={session.id}>
      <SessionCard session={session} />
      {session === next && <SessionActions session={session} />}
    </Fragment>
  ));
  const none = (
    <>
      <Text color="muted">{t('psychology.none')}</Text>
      <Button variant="outline" icon="calendar-plus" {...book} />
    </>
  );
  return (
    <Section
      title={t('psychology.upcoming')}
      action={
        list.length > 0 && {...book, title: t('book.short'), icon: 'plus'}
      }>
      <QueryState query={query}>{() => (list.length ? list : none)}</QueryState>
      {upcoming.length > MOST_SHOWN && (
        <Button
          variant="text"
          title={t('common.seeAll')}
          onPress={() => navigation.navigate(ROUTES.SESSIONS)}
        />
      )}
    </Section>
  );
};

export default Upcoming;
