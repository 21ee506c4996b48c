import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {problemMessage} from '../../utils/problems';
import {Button, Notice} from '../Common';

// The end of a list from useInfiniteQuery.
const ShowMore = ({query}) => {
  const {t} = useTranslation();
  return (
    query.hasNextPage && (
      <View style={layout.stack}>
        {query.isFetchNextPageError && (
          <Notice tone="danger">{problemMessage(query.error)}</Notice>
        )}
        {query.isPaused && (
          <Notice tone="warning">{t('common.offline')}</Notice>
        )}
        <Button
          variant="outline"
          title={t('common.showMore')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      </View>
    )
  );
};

export default ShowMore;
