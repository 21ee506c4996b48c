import {useTranslation} from 'react-i18next';
import {Field} from '../Common';

const NewPasswordField = ({form}) => {
  const {t} = useTranslation();
  return (
    <Field
      form={form}
      name="password"
      kind="newPassword"
      label={t('firstAccess.newPassword')}
      hint={t('firstAccess.passwordHint')}
      last
    />
  );
};

export default NewPasswordField;
