import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {standInFor} from '../../../testing/standIn.js';

const VIDEO = Buffer.concat([
  Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom'),
  randomBytes(200_000),
]);
const ITEM = {
  title: '<script>Stretch</script>',
  category: 'exercise',
  body: 'Slowly.',
  authorRole: 'physical_educator',
};

test('an item and its video reach members only while published, with ranges', async (t) => {
  const server = await standInFor(t);
  const [editor, member] = [
    await server.as('editor'),
    await server.as('member'),
  ];
  const {mediaId} = await editor.upload(
    '/api/editor/media',
    {},
    new Blob([VIDEO]),
  );
  const {id} = await editor.post('/api/editor/news', {...ITEM, mediaId});
  const publish = (published) =>
    editor.put(`/api/editor/news/${id}/published`, {published});
  const video = (range) =>
    fetch(`${server.url}/api/news/media/${mediaId}`, {
      headers: range && {range},
    });
  await assert.rejects(member.get(`/api/news/${id}`), {code: 'not_found'});
  assert.equal((await video()).status, 404);

  await publish(true);
  const {items, nextOffset} = await member.get('/api/news', {
    category: 'exercise',
    limit: 1,
  });
  assert.deepEqual(
    [items[0].title, items[0].mediaType, nextOffset],
    [ITEM.title, 'video', 1],
  );
  const ranges = {
    'bytes=65530-131080': [65530, 131081],
    'bytes=-10': [-10],
    'bytes=0-0': [0, 1],
  };
  for (const [range, slice] of Object.entries(ranges)) {
    const response = await video(range);
    assert.equal(response.status, 206);
    assert.ok(VIDEO.subarray(...slice).equals(await response.bytes()), range);
  }
  assert.ok(VIDEO.equals(await (await video()).bytes()));
  assert.equal((await video('bytes=999999-')).status, 416);

  await publish(false);
  assert.equal((await video()).status, 404);
  await assert.rejects(
    editor.upload('/api/editor/media', {}, new Blob(['<svg/>'])),
    {code: 'media_type'},
  );
});
