import {Stack, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {QueryState} from '../../components/QueryState.jsx';
import {TabSet} from '../../components/TabSet.jsx';
import {MemberPanel} from '../member/MemberPanel.jsx';
import {BookNext} from './BookNext.jsx';
import {Consent} from './Consent.jsx';
import {EarlierSessions} from './EarlierSessions.jsx';
import {EmergencyContact} from './EmergencyContact.jsx';
import {PrivateNotes} from './PrivateNotes.jsx';
import {usePersonal, useSessions} from './queries.js';
import {SafetyPlan} from './SafetyPlan.jsx';
import {isTreating} from './sessions.js';

const TreatingPanel = ({session, sessions, call, withNotes}) => {
  const {t} = useTranslation();
  const {id, memberId, mode, connectedAt, state} = session;
  const personalQuery = usePersonal(memberId);
  const tabs = {
    ...(withNotes && {
      notes:
        mode === 'now' && !connectedAt ? (
          <Text c="dimmed">{t('session.notesLater')}</Text>
        ) : (
          <PrivateNotes sessionId={id} />
        ),
    }),
    earlier: <EarlierSessions sessions={sessions} before={session} />,
    plan: (
      <QueryState query={personalQuery}>
        {({safetyPlan}) => <SafetyPlan memberId={memberId} plan={safetyPlan} />}
      </QueryState>
    ),
    member: <MemberPanel memberId={memberId} call={call} />,
  };
  return (
    <>
      <QueryState query={personalQuery}>
        {(personal) => (
          <Stack gap="sm">
            <EmergencyContact
              memberId={memberId}
              contact={personal.emergencyContact}
            />
            <Consent
              memberId={memberId}
              personal={personal}
              mayRecord={mode === 'now' || state === 'in_progress'}
            />
          </Stack>
        )}
      </QueryState>
      <BookNext session={session} />
      <TabSet
        grow
        tabs={Object.entries(tabs).map(([name, content]) => ({
          name,
          content,
          label: t(`session.tabs.${name}`),
        }))}
      />
    </>
  );
};

// What a psychologist has beside a session. Until the member is theirs, it is
// what any clinical colleague would see.
export const SessionPanel = ({memberId, sessionId, call, withNotes = true}) => (
  <QueryState query={useSessions({memberId})}>
    {(sessions) => {
      const session = sessions.find(({id}) => id === sessionId);
      return session && isTreating(sessions) ? (
        <TreatingPanel
          session={session}
          sessions={sessions}
          call={call}
          withNotes={withNotes}
        />
      ) : (
        <MemberPanel memberId={memberId} call={call} />
      );
    }}
  </QueryState>
);
