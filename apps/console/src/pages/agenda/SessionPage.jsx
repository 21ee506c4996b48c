import {Alert, Box, Button, Stack} from '@mantine/core';
import {IconChevronLeft} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Link, Navigate, useParams} from 'react-router';
import {Loading, QueryState} from '../../components/QueryState.jsx';
import {ChatPanel} from '../../desk/chat/ChatPanel.jsx';
import {useChat} from '../../desk/chat/useChat.js';
import {MemberPanes} from '../../desk/MemberPanes.jsx';
import {useSessions} from '../../desk/session/queries.js';
import {SessionPanel} from '../../desk/session/SessionPanel.jsx';
import {SessionRow} from '../../desk/session/SessionRow.jsx';
import {describeHours, describeWhen} from '../../desk/session/sessions.js';
import {SessionState} from '../../desk/session/SessionState.jsx';
import {SessionWriting} from '../../desk/session/SessionWriting.jsx';
import {formatDate} from '../../utils/format.js';
import {BookingActions} from './BookingActions.jsx';
import {Door} from './Door.jsx';

const Session = ({session}) => {
  const {t} = useTranslation();
  const {
    id,
    member,
    memberId,
    mode,
    seriesId,
    threadId,
    connectedAt,
    cancelReason,
    cancelNote,
  } = session;
  const chat = useChat(threadId);
  return (
    <MemberPanes
      member={member}
      badge={<SessionState session={session} />}
      detail={[
        describeWhen(session),
        seriesId && t('session.weekly'),
        mode === 'now' && t('session.talkNow'),
      ]
        .filter(Boolean)
        .join(' · ')}
      actions={<BookingActions session={session} />}
      side={
        <SessionPanel memberId={memberId} sessionId={id} withNotes={false} />
      }>
      <Stack p="md">
        {cancelReason && (
          <Alert
            color="gray"
            role="note"
            title={t(`agenda.cancelReasons.${cancelReason}`)}>
            {cancelNote}
          </Alert>
        )}
        <Door session={session} />
        {(mode === 'booked' || connectedAt) && (
          <SessionWriting session={session} minRows={chat ? 2 : 8} />
        )}
      </Stack>
      {chat && <ChatPanel chat={chat} member={member} />}
    </MemberPanes>
  );
};

export const SessionPage = () => {
  const {t} = useTranslation();
  const {memberId, sessionId} = useParams();
  const query = useSessions({memberId});
  return (
    <QueryState query={query}>
      {(sessions) => {
        const open = sessions.find(({id}) => id === sessionId);
        if (!open) {
          return query.isFetching ? (
            <Loading />
          ) : (
            <Navigate to="/agenda" replace />
          );
        }
        return (
          <div className="panes">
            <div className="pane-list">
              <Box p="sm">
                <Button
                  component={Link}
                  to="/agenda"
                  variant="subtle"
                  leftSection={<IconChevronLeft size={18} aria-hidden />}>
                  {t('shell.pages.agenda')}
                </Button>
              </Box>
              <h1 className="band">
                {t('agenda.sessionsWith', {
                  name: open.member.name.split(' ')[0],
                })}
              </h1>
              {sessions.toReversed().map((session) => (
                <SessionRow
                  key={session.id}
                  session={session}
                  title={formatDate(session.startsAt)}
                  detail={describeHours(session)}
                />
              ))}
            </div>
            <Session key={open.id} session={open} />
          </div>
        );
      }}
    </QueryState>
  );
};
