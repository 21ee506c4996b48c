import {
  emailCodeInput,
  recoveryEmailInput,
} from '@telehealth/rules/schemas/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Field,
  Notice,
  Screen,
  SubmitButton,
  Text,
} from '../../components/Common';
import {useMember} from '../../hook/useAccount';
import {useLeaveGuard} from '../../hook/useLeaveGuard';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {
  confirmRecoveryEmail,
  memberQuery,
  proposeRecoveryEmail,
} from '../../services/account';
import {queryClient} from '../../services/queries';
import {toast} from '../../utils/feedback';

const CodeStep = ({email, onConfirmed, onChange}) => {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: emailCodeInput,
    defaultValues: {code: ''},
    fieldOf: {wrong_code: 'code'},
    onSubmit: async (values) => {
      await confirmRecoveryEmail(values);
      queryClient.invalidateQueries(memberQuery);
      toast(t('recovery.confirmed'));
      onConfirmed();
    },
  });
  return (
    <>
      <Text>{t('recovery.sent', {email})}</Text>
      <Field form={form} name="code" kind="code" label={t('reset.code')} last />
      <SubmitButton form={form} title={t('recovery.confirm')} />
      <Button variant="text" title={t('recovery.change')} onPress={onChange} />
    </>
  );
};

const RecoveryEmail = () => {
  const {t} = useTranslation();
  const {email, recoveryEmail} = useMember();
  const [sentTo, setSentTo] = useState(null);
  const form = useSchemaForm({
    schema: recoveryEmailInput,
    defaultValues: {email: recoveryEmail ? '' : (email ?? ''), password: ''},
    fieldOf: {wrong_password: 'password'},
    onSubmit: async (values) => {
      await proposeRecoveryEmail(values);
      setSentTo(values.email);
    },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen title={t('recovery.title')}>
      {sentTo ? (
        <CodeStep
          email={sentTo}
          onConfirmed={leave}
          onChange={() => setSentTo(null)}
        />
      ) : (
        <>
          {recoveryEmail ? (
            <Notice tone="success">
              {t('recovery.current', {email: recoveryEmail})}
            </Notice>
          ) : null}
          <Text>{t('recovery.intro')}</Text>
          <Field
            form={form}
            name="email"
            kind="email"
            label={t('recovery.email')}
            next="password"
          />
          <Field
            form={form}
            name="password"
            kind="password"
            label={t('recovery.password')}
            last
          />
          <SubmitButton form={form} title={t('reset.send')} />
        </>
      )}
    </Screen>
  );
};

export default RecoveryEmail;
