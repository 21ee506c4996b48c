import {emergencyContactInput} from '@telehealth/rules/schemas/psychology';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Field,
  QueryState,
  Screen,
  SubmitButton,
  Text,
} from '../../components/Common';
import {useMember} from '../../hook/useAccount';
import {useLeaveGuard} from '../../hook/useLeaveGuard';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {usePersonal} from '../../hook/useSessions';
import {saveEmergencyContact} from '../../services/sessions';
import {confirm, toast} from '../../utils/feedback';
import {toastProblem} from '../../utils/problems';

const ContactForm = ({contact}) => {
  const {t} = useTranslation();
  const memberId = useMember()?.id;
  const {name = '', phone = '', relationship = ''} = contact ?? {};
  const save = async (values) => {
    await saveEmergencyContact(memberId, values);
    toast(t(values ? 'emergencyContact.saved' : 'emergencyContact.removed'));
    leave();
  };
  const form = useSchemaForm({
    schema: emergencyContactInput,
    defaultValues: {name, phone, relationship},
    onSubmit: save,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const remove = async () => {
    const agreed = await confirm({
      title: t('emergencyContact.removeTitle', {name}),
      confirmLabel: t('emergencyContact.remove'),
      danger: true,
    });
    return agreed && save(null).catch(toastProblem);
  };
  const field = (key, props) => (
    <Field
      form={form}
      name={key}
      label={t(`emergencyContact.${key}`)}
      {...props}
    />
  );
  return (
    <>
      <Text>{t('emergencyContact.intro')}</Text>
      {field('name', {autoCapitalize: 'words', next: 'phone'})}
      {field('phone', {inputMode: 'tel', next: 'relationship'})}
      {field('relationship', {last: true})}
      <SubmitButton form={form} title={t('common.save')} />
      {contact && (
        <Button
          variant="dangerText"
          title={t('emergencyContact.remove')}
          onPress={remove}
        />
      )}
    </>
  );
};

const EmergencyContact = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('emergencyContact.title')}>
      <QueryState query={usePersonal()}>
        {({emergencyContact}) => <ContactForm contact={emergencyContact} />}
      </QueryState>
    </Screen>
  );
};

export default EmergencyContact;
