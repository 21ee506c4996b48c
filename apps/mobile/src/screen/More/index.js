import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {version} from '../../../package.json';
import {Slot} from '../../areas';
import {Button, ListRow, Screen, Text} from '../../components/Common';
import {useMember} from '../../hook/useAccount';
import {ROUTES} from '../../variables/routes';
import {askToSignOut} from './_Partials/askToSignOut';

const More = ({navigation}) => {
  const {t, i18n} = useTranslation();
  const member = useMember();
  const open = (route) => () => navigation.navigate(route);
  return (
    <Screen tab title={t('tabs.More')}>
      <View>
        <ListRow
          icon="account-outline"
          title={t('profile.title')}
          subtitle={member.name}
          onPress={open(ROUTES.PROFILE)}
        />
        <Slot name="moreRows" />
        <ListRow
          icon="lock-outline"
          title={t('password.title')}
          onPress={open(ROUTES.PASSWORD)}
        />
        <ListRow
          icon="email-outline"
          title={t('recovery.title')}
          subtitle={member.recoveryEmail ?? t('recovery.missing')}
          onPress={open(ROUTES.RECOVERY_EMAIL)}
        />
        <ListRow
          icon="translate"
          title={t('language.title')}
          subtitle={t(`language.${i18n.language}`)}
          onPress={open(ROUTES.LANGUAGE)}
        />
        <ListRow
          icon="shield-account-outline"
          title={t('myData.title')}
          subtitle={t('myData.hint')}
          onPress={open(ROUTES.MY_DATA)}
        />
      </View>
      <Button
        variant="outline"
        icon="logout"
        title={t('signOut.action')}
        onPress={askToSignOut}
      />
      <Text variant="caption" center>
        {t('more.version', {version})}
      </Text>
    </Screen>
  );
};

export default More;
