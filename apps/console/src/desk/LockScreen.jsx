import {Box} from '@mantine/core';
import {IconLock} from '@tabler/icons-react';
import {unlockInput} from '@telehealth/rules/schemas/accounts';
import {useTranslation} from 'react-i18next';
import {Empty} from '../components/Empty.jsx';
import {Field} from '../components/Field.jsx';
import {Form} from '../components/Form.jsx';
import {useApiForm} from '../hooks/useApiForm.js';
import {api} from '../services/api.js';

export const LockScreen = ({onUnlock}) => {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: unlockInput,
    defaultValues: {password: ''},
    submit: (values) => api.post('/api/me/unlock', values),
    onSuccess: onUnlock,
  });
  return (
    <Box component="main" w="100%" maw={420} mx="auto" mt="8vh" p="lg">
      <Empty icon={IconLock} title={t('shell.locked')}>
        {t('shell.lockedHelp')}
      </Empty>
      <Form form={form} submitLabel={t('shell.unlock')}>
        {/* A password that the browser filled in would unlock it for anyone. */}
        <Field
          name="password"
          type="password"
          label={t('shell.password')}
          autoComplete="new-password"
          size="md"
          autoFocus
        />
      </Form>
    </Box>
  );
};
