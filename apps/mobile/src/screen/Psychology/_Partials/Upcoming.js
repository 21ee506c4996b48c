import {useNavigation} from '@react-navigation/native';
import {isLiveSession} from '@telehealth/rules/sessions';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, QueryState, Section, Text} from '../../../components/Common';
import {useNow} from '../../../hook/useNow';
import {splitSessions} from '../../../utils/sessions';
import {CARE_ROUTES} from '../../../variables/careRoutes';
import SessionActions from './SessionActions';
import SessionCard from './SessionCard';

const MOST_SHOWN = 3;

const Upcoming = ({query}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {upcoming} = splitSessions(query.data ?? [], useNow());
  const next = upcoming.find(isLiveSession);
  const seeAll = {
    title: t('common.seeAll'),
    onPress: () => navigation.navigate(CARE_ROUTES.SESSIONS),
  };
  const list = upcoming.slice(0, MOST_SHOWN).map((session) => (
    <Fragment key={session.id}>
      <SessionCard session={session} />
      {session === next && <SessionActions session={session} />}
    </Fragment>
  ));
  return (
    <Section
      title={t('psychology.upcoming')}
      action={upcoming.length > MOST_SHOWN && seeAll}>
      <QueryState query={query}>
        {() =>
          list.length ? list : <Text color="muted">{t('psychology.none')}</Text>
        }
      </QueryState>
      <Button
        variant="outline"
        icon="calendar-plus"
        title={t('book.title')}
        onPress={() => navigation.navigate(CARE_ROUTES.BOOK_SESSION)}
      />
    </Section>
  );
};

export default Upcoming;
