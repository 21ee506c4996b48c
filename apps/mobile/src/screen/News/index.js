import {useInfiniteQuery} from '@tanstack/react-query';
import {NEWS_CATEGORIES} from '@telehealth/rules/schemas/news';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, QueryList, Screen} from '../../components/Common';
import NewsCard from '../../components/News/NewsCard';
import ShowMore from '../../components/ShowMore';
import {newsFeedQuery} from '../../services/news';

const renderItem = ({item}) => <NewsCard item={item} />;

const News = () => {
  const {t} = useTranslation();
  const [category, setCategory] = useState();
  const feed = useInfiniteQuery(newsFeedQuery(category));
  return (
    <Screen title={t('news.title')} scroll={false}>
      <QueryList
        query={feed}
        renderItem={renderItem}
        ListHeaderComponent={
          <Chips
            label={t('news.filter')}
            value={category}
            onChange={setCategory}
            options={[undefined, ...NEWS_CATEGORIES].map((value) => ({
              value,
              label: t(`news.category.${value ?? 'all'}`),
            }))}
          />
        }
        empty={{
          icon: 'newspaper-variant-outline',
          title: t('news.empty'),
          message: t('news.emptyHint'),
        }}
        ListFooterComponent={<ShowMore query={feed} />}
      />
    </Screen>
  );
};

export default News;
