import {render, screen, waitFor} from '@testing-library/react-native';
import {imageCaches} from 'expo-image';
import {pdfBytes} from '../../../testing/sampleFiles';
import {fileUri, writeText} from './files';
import {PdfView} from './PdfView';
import {forgetPictures, Picture} from './Picture';
import {VideoPlayer} from './VideoPlayer';

test('only public pictures reach the disk cache, and the rest can be forgotten', async () => {
  await writeText('documents/1.jpg', 'scan');
  const headers = {Authorization: 'Bearer token'};
  render(
    <>
      <Picture
        uri="https://health.test/wound"
        headers={headers}
        label="Wound"
      />
      <Picture file="documents/1.jpg" />
      <Picture uri="https://health.test/news" isPublic />
    </>,
  );
  await waitFor(() => expect(imageCaches.memory.size).toBe(3));
  expect(screen.getByLabelText('Wound').props.source.headers).toEqual(headers);
  await forgetPictures();
  expect([...imageCaches.memory, ...imageCaches.disk]).toEqual([
    'https://health.test/news',
  ]);
});

test.each([
  [pdfBytes().toString(), 0],
  ['damaged', 1],
])(
  'a PDF opens from its file, or reports that it cannot (%#)',
  async (content, errors) => {
    await writeText('documents/1.pdf', content);
    const onError = jest.fn();
    render(
      <PdfView
        uri={await fileUri('documents/1.pdf')}
        label="Prescription"
        onError={onError}
      />,
    );
    expect(screen.getByLabelText('Prescription').props.trustAllCerts).toBe(
      false,
    );
    expect(onError).toHaveBeenCalledTimes(errors);
  },
);

test('a video has controls, and is heard on a silenced iPhone', () => {
  render(<VideoPlayer uri="https://health.test/video" label="Stretching" />);
  expect(screen.getByLabelText('Stretching').props).toMatchObject({
    source: {uri: 'https://health.test/video'},
    controls: true,
    ignoreSilentSwitch: 'ignore',
  });
});
