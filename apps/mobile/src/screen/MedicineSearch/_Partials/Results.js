import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {QueryList, Text} from '../../../components/Common';
import MedicineCard from '../../../components/Medicine/MedicineCard';
import ShowMore from '../../../components/ShowMore';
import {useAnnouncement} from '../../../hook/useAnnouncement';
import {medicineSearchQuery} from '../../../services/medicines';

const Summary = ({items, total, outdated}) => {
  const {t} = useTranslation();
  const count = t('medicines.search.results', {count: total});
  const warning = items[0].nearMatch && t('medicines.search.noExact');
  useAnnouncement(!outdated && (warning || count));
  return (
    <View style={layout.tight}>
      {warning && !outdated && (
        <Text variant="label" color="warning">
          {warning}
        </Text>
      )}
      <View style={layout.row}>
        <Text variant="label">
          {outdated ? t('medicines.search.searching') : count}
        </Text>
        {outdated && <ActivityIndicator aria-hidden size={16} />}
      </View>
    </View>
  );
};

const Results = ({text, onOpen}) => {
  const {t} = useTranslation();
  const list = useRef(null);
  const query = useInfiniteQuery({
    ...medicineSearchQuery(text),
    placeholderData: keepPreviousData,
  });
  const outdated = query.isPlaceholderData;
  // The last search's results stay while the next loads, but never stand in
  // for one that can't load, and neither does its "no match".
  const stalled = outdated && (query.isPaused || query.data.total === 0);
  const data = stalled ? undefined : query.data;

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [text]);

  return (
    <QueryList
      ref={list}
      query={{...query, data}}
      keyboardDismissMode="on-drag"
      renderItem={({item}) => <MedicineCard medicine={item} onOpen={onOpen} />}
      onEndReached={() =>
        query.hasNextPage &&
        !query.isFetching &&
        !query.isError &&
        query.fetchNextPage()
      }
      ListHeaderComponent={
        data?.items.length > 0 ? (
          <Summary {...data} outdated={outdated} />
        ) : null
      }
      ListFooterComponent={outdated ? null : <ShowMore query={query} />}
      empty={{
        icon: 'magnify-close',
        title: t('medicines.search.none'),
        message: t('medicines.search.noneHint'),
      }}
    />
  );
};

export default Results;
