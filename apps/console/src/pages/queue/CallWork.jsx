import {Paper, Text} from '@mantine/core';
import {IconVideo} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Empty} from '../../components/Empty.jsx';
import {CallStage} from '../../desk/call/CallStage.jsx';
import {ChatPanel} from '../../desk/chat/ChatPanel.jsx';
import {useChat} from '../../desk/chat/useChat.js';
import {summaryDraftKey} from '../../desk/draftKeys.js';
import {SummaryForm} from '../../desk/SummaryForm.jsx';
import {useTakeWork} from '../../desk/useTakeWork.js';
import {Work} from './Work.jsx';

const WaitingCall = ({item}) => {
  const {t} = useTranslation();
  const take = useTakeWork();
  return (
    <Work item={item}>
      <Empty
        icon={IconVideo}
        action={{
          label: t('call.accept'),
          disabled: item.blocked,
          loading: take.isPending,
          onClick: () => take.mutate(item),
        }}
        title={t(item.booked ? 'session.memberWaiting' : 'call.waiting')}>
        {t(item.blocked ? 'call.lineBusy' : 'call.waitingHelp')}
      </Empty>
    </Work>
  );
};

const LiveCall = ({item}) => {
  const {t} = useTranslation();
  const {kind, threadId, member, memberId} = item.work;
  const chat = useChat(threadId);
  return (
    <Work
      item={item}
      aside={
        <Paper bg="var(--wash)" p="sm">
          <SummaryForm draftKey={summaryDraftKey(memberId, 'video')}>
            <Text size="xs">{t('call.notesHelp')}</Text>
          </SummaryForm>
        </Paper>
      }>
      <CallStage />
      {chat && (
        <ChatPanel
          key={threadId}
          chat={chat}
          member={member}
          mayOpen={kind === 'care'}
        />
      )}
    </Work>
  );
};

export const CallWork = (props) =>
  props.item.waiting ? <WaitingCall {...props} /> : <LiveCall {...props} />;
