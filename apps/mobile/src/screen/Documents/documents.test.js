import {disk} from '@dr.pogodin/react-native-fs';
import {documentPicker} from '@react-native-documents/picker';
import {Problem} from '@telehealth/rules/problems';
import {DOCUMENT_MAX_BYTES} from '@telehealth/rules/schemas/documents';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {openSettings, resetPermissions} from 'react-native-permissions';
import {shareSheet} from 'react-native-share';
import {openRoute, renderApp} from '../../../testing/render';
import {heicBytes, pdfBytes} from '../../../testing/sampleFiles';
import {DOCUMENT} from '../../../testing/samples';
import {server} from '../../../testing/server';
import {wipeAreas} from '../../areas';
import {documentsQuery} from '../../services/documents';
import {queryClient} from '../../services/queries';
import {store} from '../../store';
import {endSignIn} from '../../store/account/actions';
import {syncDocuments} from '../../store/documents/sync';

const UPLOAD = 'POST /api/documents';

let stored;

const document = (id, changes) => ({
  ...DOCUMENT,
  id,
  title: `Document ${id}`,
  ...changes,
});

// Like the server, it keeps the first upload of an id.
const keepUpload = ({body}) => {
  const id = body.get('id');
  if (!stored.has(id)) {
    stored.set(
      id,
      document(id, {title: body.get('title'), mime: 'image/jpeg'}),
    );
    server.on(`PATCH /api/documents/${id}`, ({body: changes}) =>
      Object.assign(stored.get(id), changes),
    );
    server.on(`DELETE /api/documents/${id}`, () => stored.delete(id));
  }
  return {...stored.get(id)};
};

const loseTheAnswer = (request) => {
  keepUpload(request);
  throw new Error('timeout');
};

const press = async (name) => {
  const buttons = await screen.findAllByLabelText(name);
  await act(async () => {
    fireEvent.press(buttons.at(-1));
  });
};
const openCard = async (title) =>
  fireEvent.press(await screen.findByText(title));
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const sync = () => act(syncDocuments);

const pickFile = (content) => {
  documentPicker.next = {name: 'scan.pdf', content};
  return press('File');
};

const add = async (title) => {
  await press('Add document');
  await press('Photos');
  type('Title', title);
  await press('Save');
  await screen.findByText(title);
};

beforeEach(() => {
  stored = new Map();
  resetPermissions();
  server.on('GET /api/documents', () => ({items: [...stored.values()]}));
  server.on(UPLOAD, keepUpload);
});

test('an upload whose answer was lost is stored once, under its latest title', async () => {
  server.on(UPLOAD, loseTheAnswer);
  await renderApp({route: 'Documents'});
  await add('Losartan');
  await openCard('Losartan');
  await press('Rename');
  type('Title', 'Losartan 50 mg');
  await press('Save');
  expect(screen.getByText('not synced')).toBeOnTheScreen();

  server.on(UPLOAD, keepUpload);
  await sync();
  await waitFor(() => expect(screen.queryByText('not synced')).toBeNull());
  expect([...stored.values()].map(({title}) => title)).toEqual([
    'Losartan 50 mg',
  ]);
});

test('Back asks before it drops a new title', async () => {
  stored.set('1', document('1'));
  await renderApp({route: 'Documents'});
  await openCard('Document 1');
  await press('Rename');
  type('Title', 'Losartan');
  const back = () =>
    act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
  await back();
  await press('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Losartan');
  await back();
  await press('Discard');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('deleting one that seemed unsent deletes it on the server too', async () => {
  server.on(UPLOAD, loseTheAnswer);
  await renderApp({route: 'Documents'});
  await add('Losartan');
  expect(stored.size).toBe(1);
  await openCard('Losartan');
  await press('Delete');
  await press('Delete');
  await screen.findByText('No documents yet');
  await waitFor(() => expect(stored.size).toBe(0));
  expect(disk.files.size).toBe(0);
});

test('a refused one keeps its file, says why, and holds up no other', async () => {
  server.on(UPLOAD, new Problem('too_many_documents'));
  await renderApp({route: 'Documents'});
  await add('Refused');
  await screen.findByText(/limit of 200 documents/);
  server.on(UPLOAD, keepUpload);
  await add('Accepted');
  await waitFor(() => expect(stored.size).toBe(1));

  await openCard('Refused');
  await press('Try again');
  await waitFor(() => expect(stored.size).toBe(2));
});

test('a bad file or field is explained, and what was typed stays', async () => {
  resetPermissions({CAMERA: false});
  await renderApp({route: 'NewDocument', params: {kind: 'certificate'}});
  type('Title', 'Sick note');
  await press('Save');
  await screen.findByText('Choose a file');

  await pickFile(pdfBytes(DOCUMENT_MAX_BYTES + 1));
  await screen.findByText('The file is larger than the 10 MB limit');
  await pickFile(heicBytes());
  await screen.findByText('A document must be a JPEG, PNG or PDF file');
  expect(disk.files.size).toBe(0);
  await press('Camera');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  await pickFile(pdfBytes(DOCUMENT_MAX_BYTES));
  await screen.findByText('scan.pdf');
  type('Date', '31022026');
  await press('Save');
  await screen.findByText(/Enter a real date/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sick note');
});

test('a suspended member opens a document once, then shares it offline until sign-out', async () => {
  stored.set('1', document('1'));
  server.on('GET /api/documents/1/file', pdfBytes());
  await renderApp({member: {status: 'suspended'}, route: 'Documents'});
  await openCard('Document 1');
  await screen.findByTestId('pdf');
  await press('Back');

  server.reachable = false;
  await openRoute('Document', {id: '1'});
  await screen.findByTestId('pdf');
  await press('Share');
  expect(shareSheet.shared).toEqual([
    {name: 'Document 1.pdf', type: 'application/pdf', content: pdfBytes()},
  ]);

  await act(() => endSignIn(wipeAreas));
  expect(disk.files.size).toBe(0);
  expect(store.getState().documents.pending).toEqual([]);
});

test('one deleted on another phone loses its file here, and an unsent one keeps its own', async () => {
  await renderApp({route: 'Documents'});
  await add('Sent');
  await waitFor(() => expect(screen.queryByText('not synced')).toBeNull());
  server.on(UPLOAD, new Error('timeout'));
  await add('Unsent');
  expect(disk.files.size).toBe(2);

  stored.clear();
  await act(() => queryClient.invalidateQueries(documentsQuery));
  const [unsent] = store.getState().documents.pending;
  expect([...disk.files.keys()]).toEqual([expect.stringContaining(unsent.id)]);
});

test('200 documents mount few rows, filter by kind, and admit no more', async () => {
  for (let number = 1; number <= 200; number++) {
    stored.set(
      `${number}`,
      document(`${number}`, number === 150 && {kind: 'certificate'}),
    );
  }
  await renderApp({route: 'Documents'});
  expect(
    (await screen.findAllByText(/^Document \d/)).length,
  ).toBeLessThanOrEqual(20);
  fireEvent.press(screen.getByLabelText('Certificates'));
  expect(screen.getByText(/^Document \d/)).toHaveTextContent('Document 150');
  await press('Add document');
  await screen.findByText(/limit of 200 documents/);
});
