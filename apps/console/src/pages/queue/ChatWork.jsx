import {Button, Paper, Text} from '@mantine/core';
import {IconLock} from '@tabler/icons-react';
import {isLiveSession} from '@telehealth/rules/sessions';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {Empty} from '../../components/Empty.jsx';
import {ChatPanel} from '../../desk/chat/ChatPanel.jsx';
import {useChat} from '../../desk/chat/useChat.js';
import {useDesk} from '../../desk/context.js';
import {chatDraftKey, summaryDraftKey} from '../../desk/draftKeys.js';
import {useSessions} from '../../desk/session/queries.js';
import {sessionPath} from '../../desk/session/sessions.js';
import {SummaryForm} from '../../desk/SummaryForm.jsx';
import {useTakeWork} from '../../desk/useTakeWork.js';
import {useInlineForm} from '../../hooks/useInlineForm.js';
import {useStore} from '../../hooks/useStore.js';
import {api} from '../../services/api.js';
import {saveDraft} from '../../services/tabStorage.js';
import {HandOverMenu} from './HandOverMenu.jsx';
import {useLeaveWork} from './useLeaveWork.js';
import {Work} from './Work.jsx';

// No one reads a psychology chat before it is theirs.
const SealedChat = ({item}) => {
  const {t} = useTranslation();
  const take = useTakeWork();
  return (
    <Work item={item}>
      <Empty
        icon={IconLock}
        title={t('chat.sealed')}
        action={{
          label: t('chat.take'),
          loading: take.isPending,
          onClick: () => take.mutate(item),
        }}
      />
    </Work>
  );
};

const ReadableChat = ({item}) => {
  const {t} = useTranslation();
  const leaveWork = useLeaveWork(item);
  const {attachments} = useDesk();
  const {work: thread, waiting} = item;
  const chat = useChat(thread.id);
  // A live session's chat ends with the session.
  const session = useSessions().data?.find(
    (each) => each.threadId === thread.id && isLiveSession(each),
  );
  const hasUnsent = useStore(chat).unsent.length > 0;
  const draftKey = summaryDraftKey(thread.memberId, 'chat');
  const closing = useInlineForm(draftKey);

  // Only a chat's owner is sent its messages; anyone else learns from the Queue.
  useEffect(() => {
    if (chat.getState().loaded && thread.lastSeq > chat.lastSeenSeq()) {
      chat.sync();
    }
  }, [chat, thread]);

  const close = (notes) =>
    api.post(`/api/threads/${thread.id}/close`, {
      ...notes,
      lastSeq: chat.lastSeenSeq(),
    });
  const leave = () => {
    saveDraft(chatDraftKey(thread.id), null);
    attachments.attach(thread.id, null);
    leaveWork();
  };

  return (
    <Work
      item={item}
      actions={
        session ? (
          <Button component={Link} to={sessionPath(session)} variant="outline">
            {t('chat.toSession')}
          </Button>
        ) : (
          !waiting && (
            <>
              <HandOverMenu item={item} disabled={hasUnsent} />
              <Button variant="outline" {...closing.opener}>
                {t('chat.close')}
              </Button>
            </>
          )
        )
      }
      aside={
        !session &&
        !waiting &&
        closing.isOpen && (
          <Paper bg="var(--wash)" p="sm">
            <SummaryForm
              draftKey={draftKey}
              autoFocus={closing.autoFocus}
              submit={hasUnsent ? undefined : close}
              submitLabel={!hasUnsent && t('chat.signAndClose')}
              onSigned={leave}>
              {hasUnsent && (
                <Text size="xs" fw={700}>
                  {t('chat.unsentFirst')}
                </Text>
              )}
            </SummaryForm>
          </Paper>
        )
      }>
      <ChatPanel chat={chat} member={thread.member} />
    </Work>
  );
};

export const ChatWork = ({item}) =>
  item.waiting && item.work.kind === 'psychology' ? (
    <SealedChat item={item} />
  ) : (
    <ReadableChat item={item} />
  );
