import {isLiveSession} from '@telehealth/rules/sessions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {useSessions} from '../../hook/useSessions';
import {openScreen} from '../../utils/navigation';
import {describeStart} from '../../utils/sessions';
import {ROUTES} from '../../variables/routes';
import {Card, Icon, ListRow, Text} from '../Common';

const ICON = 'head-heart';

const openPsychology = () => openScreen(ROUTES.PSYCHOLOGY);

const useHint = () => {
  const {t} = useTranslation();
  const next = useSessions().data?.find(
    (session) => session.mode === 'booked' && isLiveSession(session),
  );
  return next
    ? t('psychology.next', {
        when: describeStart(next),
      })
    : t('psychology.hint');
};

export const PsychologyRow = () => {
  const {t} = useTranslation();
  return (
    <ListRow
      icon={ICON}
      title={t('psychology.title')}
      subtitle={useHint()}
      onPress={openPsychology}
    />
  );
};

export const PsychologyCard = () => {
  const {t} = useTranslation();
  return (
    <Card style={layout.row} onPress={openPsychology}>
      <Icon name={ICON} size={44} color="heading" />
      <View style={layout.fill}>
        <Text variant="heading">{t('psychology.title')}</Text>
        <Text variant="caption">{useHint()}</Text>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
};
