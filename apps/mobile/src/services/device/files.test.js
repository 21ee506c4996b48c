import {
  contentOf,
  disk,
  leaveInCache,
  updateApp,
} from '@dr.pogodin/react-native-fs';
import {Problem} from '@telehealth/rules/problems';
import {shareSheet} from 'react-native-share';
import {server} from '../../../testing/server';
import * as files from './files';
import {choosePhoto} from './photoPicker';
import {shareFile, shareText} from './share';

const NAME = 'documents/1.pdf';
const SOURCE = {
  url: 'https://health.test/file',
  headers: {Authorization: 'Bearer token'},
};

const picked = (content) => ({uri: leaveInCache('picked file', content)});

beforeEach(() => {
  disk.files.clear();
  disk.folders.clear();
  Object.assign(disk, {full: false, cutDownloads: false, portalPage: null});
  Object.assign(shareSheet, {shared: [], dismisses: false});
});

test('a kept file leaves the cache, stays out of backups and survives an update', async () => {
  await files.keepFile(picked('first'), NAME);
  await files.keepFile(picked('second'), NAME);
  expect([...disk.files.keys()]).toEqual([`/Documents/private/${NAME}`]);
  expect(disk.outOfBackup).toContain('/Documents/private/documents');

  updateApp();
  const upload = await files.fileForUpload(NAME, 'application/pdf');
  expect(upload).toMatchObject({name: '1.pdf', type: 'application/pdf'});
  expect(contentOf(upload.uri).toString()).toBe('second');
});

test('a full disk is reported', async () => {
  disk.full = true;
  await expect(files.keepFile(picked('scan'), NAME)).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

test('what is absent reads as nothing and is removed without complaint', async () => {
  await files.removeFile(NAME);
  expect(await files.hasFile(NAME)).toBe(false);
});

describe('a download', () => {
  beforeEach(() => server.on('GET /file', 'whole file'));

  test('sends the token in a header', async () => {
    await files.downloadFile(NAME, SOURCE);
    expect(await files.readPickedText({uri: await files.fileUri(NAME)})).toBe(
      'whole file',
    );
    expect(server.sentTo('GET /file')[0].headers).toEqual(SOURCE.headers);
  });

  test.each([
    ['is cut short', 'network_unavailable', () => (disk.cutDownloads = true)],
    [
      'meets a captive portal',
      'network_unavailable',
      () => (disk.portalPage = '<html>'),
    ],
    ['has no network', 'network_unavailable', () => (server.reachable = false)],
    [
      'is refused',
      'not_found',
      () => server.on('GET /file', new Problem('not_found')),
    ],
  ])('that %s leaves no file', async (_, code, arrange) => {
    arrange();
    await expect(files.downloadFile(NAME, SOURCE)).rejects.toMatchObject({
      code,
    });
    expect(disk.files.size).toBe(0);
  });
});

describe('sharing', () => {
  test.each([
    ['Receita 50% – Dr. João.pdf', 'Receita 50 – Dr. João.pdf'],
    ['../../a/b.pdf', 'a b.pdf'],
    [`${'é'.repeat(200)}x.pdf`, `${'é'.repeat(60)}x.pdf`],
  ])('names the copy safely (%#)', async (shownName, name) => {
    await files.writeText(NAME, 'scan');
    await shareFile(NAME, {shownName, type: 'application/pdf'});
    expect(shareSheet.shared).toEqual([
      {name, type: 'application/pdf', content: Buffer.from('scan')},
    ]);
  });

  test('makes a file of a text, and a dismissed sheet is no error', async () => {
    const options = {shownName: 'doses.csv', type: 'text/csv'};
    await shareText('Pressão', options);
    shareSheet.dismisses = true;
    await shareText('Curativo', options);
    expect(shareSheet.shared.map(({content}) => String(content))).toEqual([
      'Pressão',
    ]);
  });
});

test('a wipe leaves only the alarms', async () => {
  await files.writeText('alarms/journal/1', 'done');
  await files.writeText(NAME, 'scan');
  await shareFile(NAME, {shownName: 'scan.pdf'});
  await choosePhoto();
  await files.wipeAccountFiles();
  expect([...disk.files.keys()]).toEqual([
    '/Documents/private/alarms/journal/1',
  ]);
});
