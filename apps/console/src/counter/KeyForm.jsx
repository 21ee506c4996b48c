import {Stack, Text, Title} from '@mantine/core';
import {Problem} from '@telehealth/rules/problems';
import {counterSignInInput} from '@telehealth/rules/schemas/counter';
import {useTranslation} from 'react-i18next';
import {Field} from '../components/Field.jsx';
import {Form} from '../components/Form.jsx';
import {useApiForm} from '../hooks/useApiForm.js';
import {api, setKey} from './api.js';

const tryKey = ({key}) =>
  api
    .get('/api/counter', undefined, {headers: api.authHeaders(key)})
    .catch((error) => {
      throw error.code === 'not_signed_in'
        ? new Problem('counter_key_invalid')
        : error;
    });

export const KeyForm = () => {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: counterSignInInput,
    defaultValues: {key: ''},
    fieldFor: {counter_key_invalid: 'key'},
    submit: tryKey,
    onSuccess: (_, {key}) => setKey(key),
  });
  return (
    <Stack p="xl" maw={480} mx="auto">
      <Title order={1}>{t('counter.title')}</Title>
      <Text>{t('counter.keyIntro')}</Text>
      <Form form={form} submitLabel={t('counter.connect')}>
        <Field
          name="key"
          label={t('counter.key')}
          autoFocus
          autoComplete="off"
          spellCheck={false}
        />
      </Form>
    </Stack>
  );
};
