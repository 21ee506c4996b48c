import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import layout from '../../../assets/styles/partials/layout';
import {Button, Notice} from '../../../components/Common';
import {useMember} from '../../../hook/useAccount';
import {recoveryInviteDismissed} from '../../../store/account';
import {ROUTES} from '../../../variables/routes';

// Without a confirmed address, a forgotten password takes a phone call.
const RecoveryInvite = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const member = useMember();
  const dismissed = useSelector(
    (state) => state.account.recoveryInviteDismissed,
  );
  if (member.recoveryEmail || dismissed) {
    return null;
  }
  const choices = (
    <View style={layout.wrap}>
      <Button
        title={t('recovery.add')}
        onPress={() => navigation.navigate(ROUTES.RECOVERY_EMAIL)}
      />
      <Button
        variant="text"
        title={t('recovery.later')}
        onPress={() => dispatch(recoveryInviteDismissed())}
      />
    </View>
  );
  return (
    <Notice icon="email-lock-outline" action={choices}>
      {t('recovery.invite')}
    </Notice>
  );
};

export default RecoveryInvite;
