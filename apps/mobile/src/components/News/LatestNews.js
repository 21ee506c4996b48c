import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {latestNewsQuery} from '../../services/news';
import {ROUTES} from '../../variables/routes';
import {Section} from '../Common';
import NewsCard from './NewsCard';

const LatestNews = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: items} = useQuery(latestNewsQuery);
  return items?.length ? (
    <Section
      title={t('news.title')}
      action={{
        title: t('common.seeAll'),
        onPress: () => navigation.navigate(ROUTES.NEWS),
      }}>
      {items.map((item) => (
        <NewsCard key={item.id} item={item} />
      ))}
    </Section>
  ) : null;
};

export default LatestNews;
