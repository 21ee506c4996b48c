import {fireEvent, screen} from '@testing-library/react-native';
import {openRoute, renderApp} from '../../../testing/render';
import {NEWS_ITEM} from '../../../testing/samples';
import {server} from '../../../testing/server';

const item = (id, changes) => ({
  ...NEWS_ITEM,
  id,
  title: `Item ${id}`,
  ...changes,
});

const press = async (text) => fireEvent.press(await screen.findByText(text));

test('the feed is filtered and paged, and shows a shifted item once', async () => {
  server.on('GET /api/news', ({params: {category, offset, limit}}) => {
    if (category || limit) {
      return {items: [], nextOffset: null};
    }
    return offset
      ? {items: [item('2'), item('3')], nextOffset: null}
      : {items: [item('1'), item('2')], nextOffset: 2};
  });
  await renderApp({route: 'News'});
  await press('Show more');
  await screen.findByText('Item 3');
  expect(screen.getAllByText(/^Item/)).toHaveLength(3);

  await press('Nutrition');
  await screen.findByText('Nothing here yet');
  expect(server.sentTo('GET /api/news').at(-1).params.category).toBe(
    'nutrition',
  );
});

test('an item opens from Home with no network, and its video waits to be asked for', async () => {
  const video = item('1', {mediaType: 'video', mediaUrl: '/api/news/media/1'});
  server.on('GET /api/news', {items: [video]});
  await renderApp();
  await screen.findByText('Item 1');
  server.reachable = false;
  await press('Item 1');
  await screen.findByText('<b>Drink</b> water');
  expect(screen.getByText('Physical educator · 05/01/2027')).toBeOnTheScreen();
  expect(screen.queryByTestId('video')).toBeNull();

  await press('Watch the video');
  await openRoute('Profile');
  expect(
    screen.queryByTestId('video', {includeHiddenElements: true}),
  ).toBeNull();
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  await press('Watch the video');
  fireEvent(screen.getByTestId('video'), 'error');
  expect(screen.getByText(/The video could not be played/)).toBeOnTheScreen();
});

test('an unpublished item is withdrawn', async () => {
  await renderApp({route: 'NewsItem', params: {item: item('1')}});
  await screen.findByText('This item is no longer available');
  expect(screen.queryByText('Item 1')).toBeNull();
});
