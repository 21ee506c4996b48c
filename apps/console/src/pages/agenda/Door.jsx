import {Group, Text} from '@mantine/core';
import {joinOpensAt, refusalToJoin} from '@telehealth/rules/sessions';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import {BusyButton} from '../../components/BusyButton.jsx';
import {useDesk} from '../../desk/context.js';
import {useTakeWork} from '../../desk/useTakeWork.js';
import {useAction} from '../../hooks/useAction.js';
import {useNow} from '../../hooks/useNow.js';
import {api} from '../../services/api.js';
import {formatTime} from '../../utils/format.js';

const Step = ({text, label, ...button}) => (
  <Group bg="var(--wash)" p="sm" bdrs="md" gap="sm">
    <Text flex={1} miw={200} role="status">
      {text}
    </Text>
    {label && <BusyButton {...button}>{label}</BusyButton>}
  </Group>
);

// The way into a session: entering its room, then answering the member's call.
export const Door = ({session}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const refusal = refusalToJoin(session, useNow());
  const item = useDesk().items.find(
    ({work}) => work.sessionId === session.id && work.state !== 'missed',
  );
  const take = useTakeWork();
  const enter = useAction(() => api.post(`/api/sessions/${session.id}/join`), {
    refresh: 'sessions',
  });

  if (item?.waiting) {
    return (
      <Step
        text={t(item.blocked ? 'call.lineBusy' : 'session.memberWaiting')}
        label={t('call.accept')}
        disabled={item.blocked}
        loading={take.isPending}
        onClick={() =>
          take.mutate(item, {onSuccess: () => navigate(item.path)})
        }
      />
    );
  }
  if (item) {
    return (
      <Step
        text={t(`queue.sections.${item.section}`)}
        label={t('agenda.open')}
        onClick={() => navigate(item.path)}
      />
    );
  }
  if (refusal && refusal !== 'join_too_early') {
    return null;
  }
  return session.psychologistArrived ? (
    <Step text={t('agenda.inRoom')} />
  ) : (
    <Step
      text={t(refusal ? 'agenda.roomOpens' : 'agenda.roomOpen', {
        time: formatTime(joinOpensAt(session)),
      })}
      label={t('agenda.enter')}
      disabled={Boolean(refusal)}
      loading={enter.isPending}
      onClick={() => enter.mutate()}
    />
  );
};
