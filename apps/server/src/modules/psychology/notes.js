import {Problem} from '@telehealth/rules/problems';
import {refuseSealed} from '../record/readLog.js';
import {ownSession} from './sessions.js';

const authorsSession = async (context, actor, id) => {
  const session = await ownSession(context, actor, id);
  await refuseSealed(context, session.memberId);
  return session;
};

export const readNotes = async (context, actor, id) => {
  await authorsSession(context, actor, id);
  const notes = await context.db
    .selectFrom('sessionNotes')
    .select(['text', 'revision'])
    .where('sessionId', '=', id)
    .executeTakeFirst();
  return notes ?? {text: '', revision: 0};
};

// The revision only grows, so a late save never overwrites a newer one.
export const saveNotes = async (context, actor, id, notes) => {
  // Until then a "now" session can still pass to another psychologist.
  const {mode, connectedAt} = await authorsSession(context, actor, id);
  if (mode === 'now' && !connectedAt) {
    throw new Problem('session_not_begun');
  }
  await context.db
    .insertInto('sessionNotes')
    .values({sessionId: id, ...notes})
    .onConflict((conflict) =>
      conflict
        .column('sessionId')
        .doUpdateSet(notes)
        .where('sessionNotes.revision', '<', notes.revision),
    )
    .execute();
  const stored = await readNotes(context, actor, id);
  if (stored.text !== notes.text) {
    throw new Problem('notes_changed');
  }
  return stored;
};
