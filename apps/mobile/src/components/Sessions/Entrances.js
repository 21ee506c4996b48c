import {isLiveSession} from '@telehealth/rules/sessions';
import {useTranslation} from 'react-i18next';
import {useSessions} from '../../hook/useSessions';
import {openScreen} from '../../utils/navigation';
import {describeStart} from '../../utils/sessions';
import {ROUTES} from '../../variables/routes';
import {LinkCard, ListRow, Text} from '../Common';

const ICON = 'head-heart';

const openPsychology = () => openScreen(ROUTES.PSYCHOLOGY);

const useHint = () => {
  const {t} = useTranslation();
  const next = useSessions().data?.find(
    (session) => session.mode === 'booked' && isLiveSession(session),
  );
  return next
    ? t('psychology.next', {when: describeStart(next)})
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

// Home is seen by others, at a pharmacy counter too, so it never tells of a session.
export const PsychologyCard = () => {
  const {t} = useTranslation();
  return (
    <LinkCard icon={ICON} onPress={openPsychology}>
      <Text variant="heading">{t('psychology.title')}</Text>
      <Text variant="caption">{t('psychology.hint')}</Text>
    </LinkCard>
  );
};
