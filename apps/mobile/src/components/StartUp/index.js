import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useForeground} from '../../hook/useForeground';
import {openStore} from '../../store';
import {eraseUnreadableVaults} from '../../store/recovery';
import {confirm} from '../../utils/feedback';
import {Button, EmergencyNumbers, EmptyState, Screen} from '../Common';

const open = (setStage) =>
  openStore().then(
    () => setStage('open'),
    () => setStage('unreadable'),
  );

// Holds the app back until its saved state is read. Nothing here waits for the network.
const StartUp = ({children}) => {
  const {t} = useTranslation();
  const [stage, setStage] = useState('opening');
  const inFront = useForeground();

  // A start in the background may have met a locked keychain.
  useEffect(() => {
    open(setStage);
  }, [inFront]);

  const erase = async () => {
    const agreed = await confirm({
      title: t('startUp.eraseTitle'),
      message: t('startUp.eraseHint'),
      confirmLabel: t('startUp.erase'),
      danger: true,
    });
    if (agreed) {
      await eraseUnreadableVaults();
      await open(setStage);
    }
  };

  if (stage !== 'unreadable') {
    return stage === 'open' ? children : null;
  }
  return (
    <Screen tab title={t('common.appName')}>
      <EmptyState
        icon="lock-alert-outline"
        tone="warning"
        title={t('startUp.unreadable')}
        message={t('startUp.unreadableHint')}
        action={{title: t('common.retry'), onPress: () => open(setStage)}}
      />
      <EmergencyNumbers />
      <Button variant="dangerText" title={t('startUp.erase')} onPress={erase} />
    </Screen>
  );
};

export default StartUp;
