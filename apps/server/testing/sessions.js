import {CONSENT_VERSION} from '@telehealth/rules/sessions';
import {standInFor} from './standIn.js';

// A Monday at 09:00 in São Paulo, and a free slot the next day at 10:00.
const MONDAY = '2030-03-04T12:00:00Z';
export const SLOT = '2030-03-05T13:00:00.000Z';

const MIDWAY = '2030-03-05T01:00:00Z';

export const onSession = (person, {id}, action, body) =>
  person.post(`/api/sessions/${id}/${action}`, body);

export const talkNow = (member) =>
  member.post('/api/calls', {kind: 'psychology'});

export const sessionsOf = async (person) =>
  (await person.get('/api/sessions')).items;

export const psychologySetUp = async (t) => {
  const server = await standInFor(t, {now: MONDAY});
  const [member, psychologist] = [
    await server.as('member2'),
    await server.as('psychologist'),
  ];
  const book = (changes, by = member) =>
    by.post('/api/sessions', {
      startsAt: SLOT,
      psychologistId: psychologist.id,
      ...changes,
    });
  return {
    server,
    member,
    psychologist,
    book,
    bookConfirmed: async (changes) =>
      onSession(psychologist, await book(changes), 'confirm'),
    consent: () =>
      member.put(`/api/members/${member.id}/psychology/consent`, {
        version: CONSENT_VERSION,
      }),
    // Moves to `ms` from the slot's start. Tokens are renewed on the way, as use would.
    at: async (ms) => {
      if (server.clock.now() < new Date(MIDWAY)) {
        await server.travelTo(MIDWAY);
        await psychologist.get('/api/me');
      }
      await server.travelTo(Date.parse(SLOT) + ms);
    },
    stateOf: async ({id}) => {
      const {state, cancelReason} = (await sessionsOf(member)).find(
        (session) => session.id === id,
      );
      return cancelReason ? `${state}: ${cancelReason}` : state;
    },
  };
};
