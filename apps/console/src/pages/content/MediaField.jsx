import {Button, FileButton, Group, Progress, Stack, Text} from '@mantine/core';
import {IconPhotoVideo} from '@tabler/icons-react';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {ProblemAlert} from '../../components/ProblemAlert.jsx';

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
