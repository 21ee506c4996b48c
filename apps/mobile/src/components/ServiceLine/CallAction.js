import {useTranslation} from 'react-i18next';
import {useConfig} from '../../hook/useAccount';
import {configQuery} from '../../services/account';
import {queryClient} from '../../services/queries';
import {dial} from '../../utils/dial';
import {toastProblem} from '../../utils/problems';
import {CareAction, useWhenActive} from '../Common';

const callService = () =>
  queryClient
    .ensureQueryData({...configQuery, networkMode: 'always'})
    .then(({phoneNumber}) => dial(phoneNumber), toastProblem);

const CallAction = ({tile}) => {
  const {t} = useTranslation();
  const number = useConfig()?.phoneNumber;
  const whenActive = useWhenActive();
  return (
    <CareAction
      tile={tile}
      icon="phone"
      label={t('care.call')}
      hint={number && t('care.callHint', {number})}
      onPress={whenActive(callService)}
    />
  );
};

export default CallAction;
