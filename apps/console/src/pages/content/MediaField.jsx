import {Button, FileButton, Group, Progress, Stack, Text} from '@mantine/core';
import {IconPhotoVideo} from '@tabler/icons-react';
import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Form.jsx';
import {ProblemAlert} from '../../components/ProblemAlert.jsx';
import {queryClient} from '../../services/queryClient.js';
import {uploadMedia} from './news.js';

// Keeps the form's `mediaId` and `mediaType`. Saving awaits `finished()`, which
// gives the media of an upload that was still under way.
export const useMediaUpload = ({control}) => {
  const {field: id} = useController({control, name: 'mediaId'});
  const {field: type} = useController({control, name: 'mediaType'});
  const [share, setShare] = useState(0);
  const underWay = useRef(null);
  const set = ({mediaId, mediaType}) => {
    type.onChange(mediaType);
    id.onChange(mediaId);
  };
  const {mutateAsync, isPending, error} = useMutation({
    mutationFn: (file) => uploadMedia(file, setShare),
    onSuccess: (media, file) => {
      // Photos are resized by the server; a video is kept as it is.
      if (media.mediaType === 'video') {
        queryClient.setQueryData(['newsMedia', media.mediaId], file);
      }
      set(media);
    },
  });
  return {
    hasMedia: Boolean(id.value),
    isPending,
    error,
    share,
    finished: () => underWay.current,
    remove: () => set({mediaId: null, mediaType: 'none'}),
    start: async (file) => {
      setShare(0);
      underWay.current = mutateAsync(file);
      await Promise.allSettled([underWay.current]);
      underWay.current = null;
    },
  };
};

export const MediaField = ({upload}) => {
  const {t} = useTranslation();
  const reset = useRef(null);
  const choose = (file) => {
    if (file) {
      upload.start(file);
      reset.current();
    }
  };
  return (
    <Stack gap="sm">
      <Group gap="sm">
        <FileButton
          accept="image/jpeg,image/png,image/webp,video/mp4"
          resetRef={reset}
          onChange={choose}>
          {(props) => (
            <Button
              variant="outline"
              leftSection={<IconPhotoVideo size={18} aria-hidden />}
              disabled={upload.isPending}
              {...props}>
              {t(upload.hasMedia ? 'content.replaceMedia' : 'content.addMedia')}
            </Button>
          )}
        </FileButton>
        {upload.hasMedia ? (
          <Button
            variant="subtle"
            color="red"
            disabled={upload.isPending}
            onClick={upload.remove}>
            {t('content.removeMedia')}
          </Button>
        ) : (
          <Text size="xs" c="dimmed">
            {t('content.mediaLimits')}
          </Text>
        )}
      </Group>
      {upload.isPending && (
        <Progress
          aria-label={t('content.uploading')}
          value={upload.share * 100}
          animated
        />
      )}
      <ProblemAlert problem={upload.error} />
      {upload.hasMedia && (
        <Field
          name="mediaDescription"
          label={t('content.fields.mediaDescription')}
          autoComplete="off"
        />
      )}
    </Stack>
  );
};
