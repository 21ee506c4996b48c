import {useMutation} from '@tanstack/react-query';
import {resetPasswordInput} from '@telehealth/rules/schemas/accounts';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Field,
  Screen,
  SubmitButton,
  Text,
} from '../../components/Common';
import NewPasswordField from '../../components/NewPasswordField';
import ServiceLine from '../../components/ServiceLine';
import {useLeaveGuard} from '../../hook/useLeaveGuard';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {requestResetCode, resetPassword} from '../../services/account';
import {toast} from '../../utils/feedback';
import {toastProblem} from '../../utils/problems';
import {enterWith} from './_Partials/enter';

const ResetPassword = ({route}) => {
  const {t} = useTranslation();
  const {login} = route.params;
  const form = useSchemaForm({
    schema: resetPasswordInput,
    defaultValues: {login, code: '', password: ''},
    onSubmit: enterWith(resetPassword),
    fieldOf: {wrong_code: 'code', password_too_common: 'password'},
  });
  useLeaveGuard(form.formState.isDirty);
  const resend = useMutation({
    mutationFn: () => requestResetCode({login}),
    onSuccess: () => toast(t('reset.resent')),
    onError: toastProblem,
  });
  return (
    <Screen title={t('reset.title')}>
      <Text>{t('reset.sent')}</Text>
      <Field
        form={form}
        name="code"
        kind="code"
        label={t('reset.code')}
        next="password"
      />
      <NewPasswordField form={form} />
      <SubmitButton form={form} title={t('reset.submit')} />
      <Button
        variant="text"
        title={t('reset.resend')}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <ServiceLine />
    </Screen>
  );
};

export default ResetPassword;
