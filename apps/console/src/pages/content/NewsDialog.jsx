import {
  Checkbox,
  Grid,
  NativeSelect,
  SimpleGrid,
  Stack,
  Textarea,
} from '@mantine/core';
import {
  AUTHOR_ROLES,
  NEWS_CATEGORIES,
  newsInput,
} from '@telehealth/rules/schemas/news';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {FormDialog} from '../../components/FormDialog.jsx';
import {useDraftForm} from '../../hooks/useDraftForm.js';
import {refetch} from '../../services/queryClient.js';
import {choicesOf} from '../../utils/fields.js';
import {notifyDone} from '../../utils/notify.js';
import {MediaField} from './MediaField.jsx';
import {NEWS_KEY, saveNews, setPublished} from './news.js';
import {NewsPreview} from './NewsPreview.jsx';
import {useMediaUpload} from './useMediaUpload.js';

const BLANK = {
  title: '',
  category: '',
  authorRole: '',
  body: '',
  mediaId: null,
  mediaType: 'none',
  mediaDescription: '',
  published: false,
};

// `item` is {} for a new one.
export const NewsDialog = ({item, onClose}) => {
  const {t} = useTranslation();
  // If publishing fails after the first save, trying again must not make a copy.
  const saved = useRef(item);
  const draftKey = `news ${item.id} ${item.updatedAt}`;
  const form = useDraftForm(draftKey, {
    schema: newsInput,
    defaultValues: {...BLANK, ...item},
    submit: async (values, {published}) => {
      const media = await upload.finished();
      // An edit that goes with unpublishing must never be seen.
      if (saved.current.published && !published) {
        saved.current = await setPublished(saved.current.id, false);
      }
      saved.current = await saveNews(saved.current.id, {...values, ...media});
      if (published && !saved.current.published) {
        saved.current = await setPublished(saved.current.id, true);
      }
    },
    onSuccess: () => {
      notifyDone(
        t(
          saved.current.published
            ? 'content.done.publish'
            : 'content.done.draft',
        ),
      );
      close();
    },
  });
  const upload = useMediaUpload(form);

  const close = () => {
    refetch(NEWS_KEY);
    onClose();
  };
  const field = (name) => ({
    name,
    label: t(`content.fields.${name}`),
    withAsterisk: true,
  });
  const choices = (texts, values) => [
    {value: '', label: t('common.choose'), disabled: true},
    ...choicesOf(texts, values),
  ];

  return (
    <FormDialog
      form={form}
      size={1080}
      title={t(item.id ? 'content.edit' : 'content.write')}
      onClose={close}>
      <Grid gap="xl">
        <Grid.Col span={{base: 12, md: 7.5}}>
          <Stack>
            <Field {...field('title')} data-autofocus autoComplete="off" />
            <SimpleGrid cols={{base: 1, xs: 2}}>
              <Field
                {...field('category')}
                as={NativeSelect}
                data={choices('content.categories', NEWS_CATEGORIES)}
              />
              <Field
                {...field('authorRole')}
                as={NativeSelect}
                data={choices('content.authorRoles', AUTHOR_ROLES)}
              />
            </SimpleGrid>
            <Field
              {...field('body')}
              as={Textarea}
              autosize
              minRows={6}
              description={t('content.plainText')}
            />
            <MediaField upload={upload} />
            <Field
              name="published"
              as={Checkbox}
              label={t('content.fields.published')}
            />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{base: 12, md: 4.5}}>
          <NewsPreview item={item} />
        </Grid.Col>
      </Grid>
    </FormDialog>
  );
};
