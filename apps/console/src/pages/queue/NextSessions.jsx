import {HOUR, MINUTE} from '@telehealth/rules/dates';
import {useTranslation} from 'react-i18next';
import {useSessions} from '../../desk/session/queries.js';
import {SessionRow} from '../../desk/session/SessionRow.jsx';
import {describeHours} from '../../desk/session/sessions.js';
import {useNow} from '../../hooks/useNow.js';

const AHEAD_MS = 12 * HOUR;

// So that a psychologist sees what is booked before taking a "Talk now".
export const NextSessions = () => {
  const {t} = useTranslation();
  const now = useNow(MINUTE);
  const coming = useSessions().data?.filter(
    ({mode, state, startsAt}) =>
      mode === 'booked' &&
      state === 'confirmed' &&
      new Date(startsAt) - now < AHEAD_MS,
  );
  return (
    coming?.length > 0 && (
      <section aria-label={t('session.coming')}>
        <h2 className="band">
          {t('session.coming')} <span>{coming.length}</span>
        </h2>
        {coming.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            title={session.member.name}
            detail={describeHours(session)}
          />
        ))}
      </section>
    )
  );
};
