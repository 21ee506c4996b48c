import {Stack} from '@mantine/core';
import {BusyButton} from './BusyButton.jsx';
import {PagedTable} from './PagedTable.jsx';
import {ProblemAlert} from './ProblemAlert.jsx';

// A PagedTable of a useGrowingList, with the button that extends it.
export const GrowingTable = ({query, moreLabel, ...props}) => (
  <Stack>
    <PagedTable query={query} {...props} />
    <ProblemAlert problem={query.isFetchNextPageError && query.error} />
    {query.hasNextPage && (
      <BusyButton
        variant="outline"
        mx="auto"
        loading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}>
        {moreLabel}
      </BusyButton>
    )}
  </Stack>
);
