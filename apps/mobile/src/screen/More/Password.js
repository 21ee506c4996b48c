import {changePasswordInput} from '@telehealth/rules/schemas/accounts';
import {useTranslation} from 'react-i18next';
import {Field, Screen, SubmitButton, Text} from '../../components/Common';
import NewPasswordField from '../../components/NewPasswordField';
import {useLeaveGuard} from '../../hook/useLeaveGuard';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {changePassword} from '../../services/account';
import {toast} from '../../utils/feedback';

const Password = () => {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: changePasswordInput,
    defaultValues: {currentPassword: '', password: ''},
    fieldOf: {
      wrong_password: 'currentPassword',
      password_too_common: 'password',
    },
    onSubmit: async (values) => {
      await changePassword(values);
      toast(t('password.changed'));
      leave();
    },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen title={t('password.title')}>
      <Text>{t('password.intro')}</Text>
      <Field
        form={form}
        name="currentPassword"
        kind="password"
        label={t('password.current')}
        next="password"
      />
      <NewPasswordField form={form} />
      <SubmitButton form={form} title={t('password.submit')} />
    </Screen>
  );
};

export default Password;
