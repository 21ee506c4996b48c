import assert from 'node:assert/strict';
import {test} from 'node:test';
import {standInFor} from '../../../testing/standIn.js';

test('purchases are in the data download of a confirmed login only, and go with the account', async (t) => {
  const server = await standInFor(t);
  const {context} = server;
  const member = await server.as('member');
  const exported = async (actor) =>
    Object.assign(
      {},
      ...(await context.reactions.run('member.exporting', context, actor)),
    ).purchases;

  const {items, totalSavedCents} = await member.get('/api/purchases');
  assert.equal(
    totalSavedCents,
    items.reduce((total, {savedCents}) => total + savedCents, 0),
  );
  assert.deepEqual(
    (await exported(member)).map(({id}) => id),
    items.map(({id}) => id).reverse(),
  );
  assert.deepEqual(await exported({...member, identityConfirmed: false}), []);

  assert.equal(items.length, 3);
  await context.reactions.run('member.erased', context, member.id);
  assert.deepEqual(
    await context.db.selectFrom('purchaseItems').selectAll().execute(),
    [],
  );
});
