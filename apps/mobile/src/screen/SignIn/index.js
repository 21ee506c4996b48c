import {Problem} from '@telehealth/rules/problems';
import {signInInput} from '@telehealth/rules/schemas/accounts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Slot} from '../../areas';
import layout from '../../assets/styles/partials/layout';
import {
  Button,
  EmergencyNumbers,
  Field,
  Notice,
  Screen,
  SubmitButton,
} from '../../components/Common';
import ServiceLine from '../../components/ServiceLine';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {signIn} from '../../services/account';
import {ROUTES} from '../../variables/routes';
import {enterWith} from './_Partials/enter';
import LogoBand from './_Partials/LogoBand';

// Only staff are asked for an authenticator's code.
const refuseStaff = (error) => {
  throw error.code === 'totp_required' ? new Problem('members_only') : error;
};

const SignIn = ({navigation}) => {
  const {t} = useTranslation();
  const expired = useSelector((state) => state.account.loginId !== null);
  const form = useSchemaForm({
    schema: signInInput,
    defaultValues: {login: '', password: ''},
    onSubmit: enterWith((values) => signIn(values).catch(refuseStaff)),
    fieldOf: {email_shared: 'login'},
  });
  const open = (route) => () =>
    navigation.navigate(route, {login: form.getValues('login')});
  return (
    <Screen header={<LogoBand />}>
      {expired && !form.saving && <Notice>{t('signIn.ended')}</Notice>}
      <View style={layout.stack}>
        <Field
          form={form}
          name="login"
          kind="login"
          label={t('signIn.login')}
          next="password"
        />
        <Field
          form={form}
          name="password"
          kind="password"
          label={t('signIn.password')}
          last
        />
      </View>
      <View style={layout.stack}>
        <SubmitButton form={form} title={t('signIn.submit')} />
        <Button
          variant="outline"
          title={t('signIn.firstAccess')}
          onPress={open(ROUTES.FIRST_ACCESS)}
        />
        <Button
          variant="text"
          title={t('signIn.forgot')}
          onPress={open(ROUTES.FORGOT_PASSWORD)}
        />
      </View>
      <View style={layout.stack}>
        <EmergencyNumbers />
        <ServiceLine />
        <Slot name="signInRows" />
        <Button
          variant="text"
          icon="translate"
          title={t('language.title')}
          onPress={() => navigation.navigate(ROUTES.LANGUAGE)}
        />
      </View>
    </Screen>
  );
};

export default SignIn;
