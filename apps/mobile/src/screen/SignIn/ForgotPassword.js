import {forgotPasswordInput} from '@telehealth/rules/schemas/accounts';
import {useTranslation} from 'react-i18next';
import {
  Field,
  Notice,
  Screen,
  SubmitButton,
  Text,
} from '../../components/Common';
import ServiceLine from '../../components/ServiceLine';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {requestResetCode} from '../../services/account';
import {ROUTES} from '../../variables/routes';

const ForgotPassword = ({navigation, route}) => {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: forgotPasswordInput,
    defaultValues: {login: route.params?.login ?? ''},
    onSubmit: async ({login}) => {
      await requestResetCode({login});
      navigation.navigate(ROUTES.RESET_PASSWORD, {login});
    },
  });
  return (
    <Screen title={t('signIn.forgot')}>
      <Text>{t('reset.intro')}</Text>
      <Field
        form={form}
        name="login"
        kind="login"
        label={t('signIn.login')}
        last
      />
      <SubmitButton form={form} title={t('reset.send')} />
      <Notice action={<ServiceLine />}>{t('reset.noEmail')}</Notice>
    </Screen>
  );
};

export default ForgotPassword;
