import {useTranslation} from 'react-i18next';
import {DatedCard} from '../../../components/Common';
import {formatDay, formatTime} from '../../../utils/format';
import {openScreen} from '../../../utils/navigation';
import {ROUTES} from '../../../variables/routes';

const TONES = {
  requested: 'warning',
  confirmed: 'success',
  in_progress: 'info',
  done: 'info',
  cancelled: 'danger',
  no_show: 'danger',
};

// `plain` is for the session's own screen, where the card leads nowhere.
const SessionCard = ({session, plain}) => {
  const {t} = useTranslation();
  const {id, startsAt, state, psychologist, seriesId} = session;
  const [day] = formatDay(startsAt).split(',');
  const subtitle = [psychologist?.name, t('roles.psychologist')];
  const status = [t(`session.state.${state}`), seriesId && t('session.weekly')];
  const open = () => openScreen(ROUTES.SESSION, {id});
  return (
    <DatedCard
      date={startsAt}
      title={`${day}, ${formatTime(startsAt)}`}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      pill={{label: status.filter(Boolean).join(' · '), tone: TONES[state]}}
      onPress={plain ? undefined : open}
    />
  );
};

export default SessionCard;
