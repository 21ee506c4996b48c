import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {Chips, QueryList, Screen, Text} from '../../components/Common';
import {useNow} from '../../hook/useNow';
import {useSessions} from '../../hook/useSessions';
import {formatMonth} from '../../utils/format';
import {splitSessions} from '../../utils/sessions';
import {ROUTES} from '../../variables/routes';
import SessionCard from './_Partials/SessionCard';

const Sessions = ({navigation}) => {
  const {t} = useTranslation();
  const query = useSessions();
  const [shown, setShown] = useState('upcoming');
  const lists = splitSessions(query.data ?? [], useNow());
  const sessions = lists[shown];
  const monthAt = (index) =>
    sessions[index] && formatMonth(sessions[index].startsAt);

  return (
    <Screen scroll={false} title={t('sessions.title')}>
      <QueryList
        query={query}
        items={sessions}
        ListHeaderComponent={
          <Chips
            label={t('sessions.title')}
            value={shown}
            onChange={setShown}
            options={Object.keys(lists).map((value) => ({
              value,
              label: t(`sessions.${value}`),
            }))}
          />
        }
        renderItem={({item, index}) => (
          <View style={layout.stack}>
            {monthAt(index) !== monthAt(index - 1) && (
              <Text role="heading" aria-level={2} variant="heading">
                {monthAt(index)}
              </Text>
            )}
            <SessionCard session={item} />
          </View>
        )}
        empty={{
          icon: 'calendar-blank',
          title: t(`sessions.${shown}Empty`),
          action: {
            title: t('book.title'),
            onPress: () => navigation.navigate(ROUTES.BOOK_SESSION),
          },
        }}
      />
    </Screen>
  );
};

export default Sessions;
