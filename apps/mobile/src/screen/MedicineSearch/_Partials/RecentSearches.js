import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import layout from '../../../assets/styles/partials/layout';
import {EmptyState, ListRow, Section} from '../../../components/Common';
import {searchesCleared, selectRecentSearches} from '../../../store/medicines';

const RecentSearches = ({onChoose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const searches = useSelector(selectRecentSearches);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.padded}>
      {searches.length > 0 ? (
        <Section
          title={t('medicines.search.recent')}
          action={{
            title: t('medicines.search.clearRecent'),
            onPress: () => dispatch(searchesCleared()),
          }}>
          <View>
            {searches.map((text) => (
              <ListRow
                key={text}
                icon="history"
                tone="neutral"
                title={text}
                onPress={() => onChoose(text)}
              />
            ))}
          </View>
        </Section>
      ) : (
        <EmptyState
          icon="pill"
          title={t('medicines.search.start')}
          message={t('medicines.search.startHint')}
        />
      )}
    </ScrollView>
  );
};

export default RecentSearches;
