import {FlatList, StyleSheet} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {usePullToRefresh} from '../../../hook/usePullToRefresh';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';

const styles = StyleSheet.create({content: {flexGrow: 1}});

// A list that mounts only the rows near the screen, with the query's states in
// place of its rows. `empty` is an EmptyState's props; the rest go to FlatList.
const QueryList = ({query, items = query.data?.items, empty, ...props}) => (
  <FlatList
    tabIndex={0}
    data={items}
    windowSize={9}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, layout.padded, layout.stack]}
    ListEmptyComponent={
      <QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>
    }
    {...usePullToRefresh(query.refetch)}
    {...props}
  />
);

export default QueryList;
