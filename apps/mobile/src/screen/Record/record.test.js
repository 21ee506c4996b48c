import {Problem} from '@telehealth/rules/problems';
import {screen} from '@testing-library/react-native';
import {goBack} from '../../../testing/care';
import {expectText, fillIn, press, renderApp} from '../../../testing/render';
import {MEMBER, server} from '../../../testing/server';
import {ROUTES} from '../../variables/routes';

const RECORD = `GET /api/members/${MEMBER.id}/record`;
const ADD = `POST /api/members/${MEMBER.id}/entries`;
const NURSE = {
  name: 'Ana Ribeiro',
  role: 'nurse',
  registryNumber: 'COREN-SP 1',
};

const contact = (id, changes) => ({
  id,
  channel: 'chat',
  staff: NURSE,
  startedAt: '2027-01-05T15:00:00Z',
  addenda: [],
  ...changes,
});
const entry = (name, changes) => ({
  id: name,
  name,
  kind: 'vaccine',
  date: '2026-04-10',
  source: 'staff',
  author: NURSE,
  ...changes,
});

const openRecord = (record) => {
  server.on(RECORD, {contacts: [], entries: [], limited: false, ...record});
  return renderApp({route: ROUTES.RECORD});
};

const startVaccine = async () => {
  await openRecord();
  await press('Vaccines', 'radio');
  await press('Add a vaccine');
  await fillIn({Vaccine: 'Influenza', Date: '10042026'});
};

test('contacts show their summary and corrections, or that the summary is pending', async () => {
  const addenda = [
    {
      id: 'a',
      text: 'It was the left arm.',
      author: NURSE,
      createdAt: '2027-01-05T16:00:00Z',
    },
  ];
  await openRecord({
    contacts: [
      contact('1', {channel: 'video', pending: true}),
      contact('2', {summary: '<b>Cut on the arm</b>', addenda}),
    ],
  });
  for (const text of [
    /^Video call/,
    'summary pending',
    '<b>Cut on the arm</b>',
    'It was the left arm.',
  ]) {
    await expectText(text);
  }
});

test('an unconfirmed login is told how to see the rest', async () => {
  await openRecord({limited: true});
  await expectText(/show a photo ID to a professional/);
  await expectText('No contacts yet');
});

test('only self-reported entries have the badge and can be edited', async () => {
  await openRecord({
    entries: [
      entry('Tetanus'),
      entry('Influenza', {source: 'self', author: null}),
      entry('Losartan', {kind: 'medicine'}),
    ],
  });
  await press('Vaccines', 'radio');
  await expectText('Tetanus');
  expect(screen.queryByText('Losartan')).toBeNull();
  expect(screen.getAllByText('self-reported')).toHaveLength(1);
  expect(screen.queryByLabelText('Edit Tetanus')).toBeNull();
  await press('Edit Influenza');
  expect(await screen.findByLabelText('Date')).toHaveDisplayValue('10/04/2026');
});

test('a failed save keeps the form, and its retry carries the same id', async () => {
  await startVaccine();
  server.on(ADD, new Error('Bad gateway'));
  await press('Save');
  await expectText('Network unavailable');
  server.on(ADD, new Problem('date_in_future'));
  await press('Save');
  await expectText('This date is in the future');
  const [first, second] = server.sentTo(ADD).map(({body}) => body);
  expect(first).toMatchObject({
    kind: 'vaccine',
    name: 'Influenza',
    date: '2026-04-10',
    id: expect.any(String),
  });
  expect(second).toEqual(first);
});

test('what is edited after a lost answer is saved over the first try', async () => {
  await startVaccine();
  server.on(ADD, new Error('Bad gateway'));
  await press('Save');
  await expectText('Network unavailable');
  const [{body: stored}] = server.sentTo(ADD);
  const update = `PUT /api/entries/${stored.id}`;
  server.on(ADD, stored);
  server.on(update, {});
  await fillIn({Vaccine: 'Influenza, second dose'});
  await press('Save');
  await expectText('Saved in your record');
  expect(server.sentTo(update)[0].body.name).toBe('Influenza, second dose');
});

test('going back asks before it drops what was typed', async () => {
  await startVaccine();
  await goBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Vaccine')).toHaveDisplayValue('Influenza');
  await press('Back');
  await press('Discard');
  await expectText('No vaccines recorded');
});

test('My Health shows who read the record', async () => {
  server.on(`${RECORD}-reads`, {
    items: [
      {
        id: '1',
        reader: NURSE,
        subject: 'documents',
        readAt: '2027-01-05T15:00:00Z',
      },
    ],
  });
  await renderApp();
  await press('My Health', 'tab');
  await press(/Who read my record/);
  await expectText('Nurse · COREN-SP 1');
  await expectText(/^Opened your documents at/);
});

test('a record that breaks its screen leaves the emergency numbers and a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openRecord({contacts: [contact('1', {addenda: null})]});
  await expectText('SAMU 192');
  await press('Try again');
  await expectText('Hello, Maria');
  logged.mockRestore();
});
