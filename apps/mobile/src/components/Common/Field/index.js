import {formatCpf} from '@telehealth/rules/cpf';
import {maskTypedDate} from '@telehealth/rules/dates';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {fieldMessage} from '../../../utils/problems';
import Input from '../Input';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false};
const KINDS = {
  cpf: {mask: formatCpf, inputMode: 'numeric', placeholder: '000.000.000-00'},
  date: {mask: maskTypedDate, inputMode: 'numeric'},
  email: {...VERBATIM, inputMode: 'email', autoComplete: 'email'},
  login: {...VERBATIM, inputMode: 'email', autoComplete: 'username'},
  password: {...VERBATIM, secret: true, autoComplete: 'current-password'},
  newPassword: {...VERBATIM, secret: true, autoComplete: 'new-password'},
  code: {inputMode: 'numeric', autoComplete: 'one-time-code'},
};

// An Input bound to useSchemaForm. The keyboard's action key moves to the field
// named `next`, or submits from the `last` one.
const Field = ({form, name, kind, next, last, ...props}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name});
  const {mask = (text) => text, ...kindProps} = KINDS[kind] ?? {};
  return (
    <Input
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={(text) => field.onChange(mask(text))}
      onBlur={field.onBlur}
      error={fieldMessage(fieldState.error)}
      placeholder={kind === 'date' ? t('form.datePlaceholder') : undefined}
      {...kindProps}
      {...(next && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(next),
      })}
      {...(last && {enterKeyHint: 'done', onSubmitEditing: form.submit})}
      {...props}
    />
  );
};

export default Field;
