import {formatCpf, readCpf} from '@telehealth/rules/cpf';
import {firstAccessInput} from '@telehealth/rules/schemas/accounts';
import {useTranslation} from 'react-i18next';
import {Field, Screen, SubmitButton, Text} from '../../components/Common';
import NewPasswordField from '../../components/NewPasswordField';
import ServiceLine from '../../components/ServiceLine';
import {useLeaveGuard} from '../../hook/useLeaveGuard';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {firstAccess} from '../../services/account';
import {enterWith} from './_Partials/enter';

const FirstAccess = ({route}) => {
  const {t} = useTranslation();
  const typedCpf = readCpf(route.params?.login ?? '') ?? '';
  const form = useSchemaForm({
    schema: firstAccessInput,
    defaultValues: {cpf: formatCpf(typedCpf), birthDate: '', password: ''},
    onSubmit: enterWith(firstAccess),
    fieldOf: {first_access_done: 'cpf', password_too_common: 'password'},
  });
  useLeaveGuard(form.formState.isDirty);
  return (
    <Screen title={t('signIn.firstAccess')}>
      <Text>{t('firstAccess.intro')}</Text>
      <Field
        form={form}
        name="cpf"
        kind="cpf"
        label={t('firstAccess.cpf')}
        next="birthDate"
      />
      <Field
        form={form}
        name="birthDate"
        kind="date"
        label={t('firstAccess.birthDate')}
        next="password"
      />
      <NewPasswordField form={form} />
      <SubmitButton form={form} title={t('firstAccess.submit')} />
      <ServiceLine />
    </Screen>
  );
};

export default FirstAccess;
