import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {EmptyState, Screen, Text} from '../../components/Common';
import {newsItemQuery} from '../../services/news';
import {formatDate} from '../../utils/format';
import Media from './_Partials/Media';

const NewsItem = ({route}) => {
  const {t} = useTranslation();
  const {data: item, error} = useQuery(newsItemQuery(route.params.item));
  return (
    <Screen title={t(`news.category.${item.category}`)}>
      {error?.code === 'not_found' ? (
        <EmptyState icon="newspaper-remove" title={t('news.withdrawn')} />
      ) : (
        <>
          <View style={layout.tight}>
            <Text role="heading" aria-level={2} variant="display">
              {item.title}
            </Text>
            <Text variant="caption">
              {t(`news.author.${item.authorRole}`)} ·{' '}
              {formatDate(item.publishedAt)}
            </Text>
          </View>
          {item.mediaType !== 'none' && (
            <Media key={item.mediaUrl} item={item} />
          )}
          <Text variant="large" selectable>
            {item.body}
          </Text>
        </>
      )}
    </Screen>
  );
};

export default NewsItem;
