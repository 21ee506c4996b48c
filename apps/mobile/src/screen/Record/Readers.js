import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {DatedCard, QueryList, Screen, Text} from '../../components/Common';
import {useMember} from '../../hook/useAccount';
import {readersQuery} from '../../services/record';
import {formatTime} from '../../utils/format';
import {credentialsOf} from '../../utils/people';

const Readers = () => {
  const {t} = useTranslation();
  const query = useQuery(readersQuery(useMember().id));
  return (
    <Screen title={t('readers.title')} scroll={false}>
      <QueryList
        query={query}
        ListHeaderComponent={<Text color="muted">{t('readers.intro')}</Text>}
        empty={{icon: 'eye-check-outline', title: t('readers.empty')}}
        renderItem={({item: {reader, subject, readAt}}) => (
          <DatedCard
            date={readAt}
            showYear
            title={reader.name}
            subtitle={credentialsOf(reader)}>
            <Text>
              {t(`readers.subjects.${subject}`, {
                time: formatTime(readAt),
              })}
            </Text>
          </DatedCard>
        )}
      />
    </Screen>
  );
};

export default Readers;
