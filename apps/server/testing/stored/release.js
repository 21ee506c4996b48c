import {hash} from 'node:crypto';
import {DEMO_PASSWORD, demoEmail} from '../../src/demo/people.js';
import {personWith} from '../person.js';

export const PASSPHRASE = 'the stored-data fixture';
export const STORED_AT = '2030-03-04T12:00:00Z';

// Everything that people can read back: each role's lists, and every file's digest.
export const readEverything = async (url) => {
  const signIn = async (who) => {
    const response = await fetch(`${url}/api/auth/sign-in`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({login: demoEmail(who), password: DEMO_PASSWORD}),
    });
    return personWith(url, (await response.json()).token);
  };
  const [member, psychologist, editor, admin] = await Promise.all(
    ['member', 'psychologist', 'editor', 'admin'].map(signIn),
  );
  const own = await member.get('/api/me/export');
  const news = await editor.get('/api/editor/news');
  const digest = async (reader, path) =>
    hash('sha256', await reader.get(path, {}, {responseType: 'arraybuffer'}));
  const memberFiles = [
    ...own.documents.map(({fileUri}) => fileUri),
    ...own.chats.flatMap(({messages}) =>
      messages.map(({imageUrl}) => imageUrl),
    ),
  ];

  return {
    own,
    news,
    files: await Promise.all([
      ...memberFiles.filter(Boolean).map((path) => digest(member, path)),
      ...news.items
        .filter(({mediaUrl}) => mediaUrl)
        .map(({mediaUrl}) => digest(editor, mediaUrl)),
    ]),
    schedule: await psychologist.get('/api/me/schedule'),
    notes: await psychologist.get(`/api/sessions/${own.sessions[0].id}/notes`),
    members: await admin.get('/api/admin/members'),
    medicines: await admin.get('/api/admin/medicines', {limit: 5}),
    pharmacies: await member.get('/api/pharmacies', {q: 'Manaus'}),
  };
};
