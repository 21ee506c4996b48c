import {documentPicker} from '@react-native-documents/picker';
import {imagePicker} from 'react-native-image-picker';
import {resetPermissions} from 'react-native-permissions';
import {pdfBytes} from '../../../testing/sampleFiles';
import {chooseFile} from './filePicker';
import {inspectPicked, readPickedText} from './files';
import {choosePhoto, takePhoto} from './photoPicker';

const refusal = (code) => expect.objectContaining({code});

beforeEach(() => {
  resetPermissions();
  imagePicker.next = 'photo';
  documentPicker.next = null;
});

test.each([choosePhoto, takePhoto])(
  'a HEIC photo arrives as JPEG from %p',
  async (pick) => {
    const {leadingBytes} = await inspectPicked(await pick(), 3);
    expect([...leadingBytes]).toEqual([0xff, 0xd8, 0xff]);
  },
);

test('cancelling any picker gives null', async () => {
  imagePicker.next = 'cancel';
  expect([await choosePhoto(), await takePhoto(), await chooseFile()]).toEqual([
    null,
    null,
    null,
  ]);
});

test('a denied camera and a missing one are told apart', async () => {
  imagePicker.next = 'camera_unavailable';
  await expect(takePhoto()).rejects.toEqual(refusal('camera_unavailable'));
  resetPermissions({CAMERA: false});
  await expect(takePhoto()).rejects.toEqual(refusal('camera_denied'));
});

test('a chosen file is measured on its local copy', async () => {
  documentPicker.next = {name: 'Receita nº 1.pdf', content: pdfBytes(1234)};
  const picked = await chooseFile([
    'application/pdf',
    'image/jpeg',
    'image/png',
  ]);
  expect(picked.name).toBe('Receita nº 1.pdf');
  expect((await inspectPicked(picked)).sizeBytes).toBe(1234);
});

test('an empty file has no leading bytes', async () => {
  documentPicker.next = {name: 'empty.pdf', content: ''};
  expect(await inspectPicked(await chooseFile())).toEqual({
    sizeBytes: 0,
    leadingBytes: new Uint8Array(),
  });
});

test('a text file is read as UTF-8', async () => {
  documentPicker.next = {name: 'alarms.json', content: '"Pressão"'};
  expect(await readPickedText(await chooseFile())).toBe('"Pressão"');
});

test('a cloud file that cannot be copied is refused', async () => {
  documentPicker.next = {name: 'cloud.pdf'};
  await expect(chooseFile()).rejects.toEqual(refusal('file_unreadable'));
});
