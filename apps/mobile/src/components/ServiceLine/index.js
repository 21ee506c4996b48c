import {useTranslation} from 'react-i18next';
import {useConfig} from '../../hook/useAccount';
import {dial} from '../../utils/dial';
import {Button} from '../Common';

// The 24h number, as a link that dials it.
const ServiceLine = (props) => {
  const {t} = useTranslation();
  const number = useConfig()?.phoneNumber;
  return number ? (
    <Button
      variant="text"
      icon="phone"
      title={t('care.callHint', {number})}
      onPress={() => dial(number)}
      {...props}
    />
  ) : null;
};

export default ServiceLine;
