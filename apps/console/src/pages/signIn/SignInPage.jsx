import {Alert, Paper, Title} from '@mantine/core';
import {STAFF_ROLES} from '@telehealth/rules/access';
import {Problem} from '@telehealth/rules/problems';
import {signInInput} from '@telehealth/rules/schemas/accounts';
import {email} from '@telehealth/rules/schemas/fields';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {Form} from '../../components/Form.jsx';
import {TopBar} from '../../components/TopBar.jsx';
import {useApiForm} from '../../hooks/useApiForm.js';
import {useTitle} from '../../hooks/useTitle.js';
import {api} from '../../services/api.js';
import {keepToken, wasInterrupted} from '../../services/signIn.js';

const signIn = async (credentials) => {
  const {token} = await api.post('/api/auth/sign-in', credentials);
  const options = {headers: api.authHeaders(token)};
  const me = await api.get('/api/me', {}, options);
  if (!STAFF_ROLES.includes(me.role)) {
    await api.post('/api/auth/sign-out', {}, options);
    throw new Problem('forbidden');
  }
  keepToken(token, me.id);
};

export const SignInPage = () => {
  const {t} = useTranslation();
  const [needsCode, setNeedsCode] = useState(false);
  useTitle(t('shell.signIn'));
  const form = useApiForm({
    schema: signInInput.extend({login: email}),
    defaultValues: {login: '', password: ''},
    submit: (credentials) =>
      signIn(credentials).catch((error) => {
        if (error.code !== 'totp_required' || needsCode) {
          throw error;
        }
        setNeedsCode(true);
      }),
  });
  return (
    <>
      <TopBar />
      <Paper component="main" maw={420} mx="auto" mt="12vh" p="lg">
        <Form form={form} submitLabel={t('shell.signIn')}>
          <Title order={1}>{t('shell.signInTitle')}</Title>
          {wasInterrupted() && (
            <Alert color="yellow" p="sm">
              {t('shell.interrupted')}
            </Alert>
          )}
          <Field
            name="login"
            label={t('shell.email')}
            type="email"
            autoComplete="username"
            size="md"
            autoFocus
          />
          <Field
            name="password"
            label={t('shell.password')}
            type="password"
            autoComplete="current-password"
            size="md"
          />
          {needsCode && (
            <Field
              name="totp"
              label={t('shell.code')}
              description={t('shell.codeHelp')}
              inputMode="numeric"
              autoComplete="one-time-code"
              size="md"
              autoFocus
            />
          )}
        </Form>
      </Paper>
    </>
  );
};
