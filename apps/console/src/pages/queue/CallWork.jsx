import {Button, Paper, Text} from '@mantine/core';
import {IconVideo} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Empty} from '../../components/QueryState.jsx';
import {CallStage} from '../../desk/call/CallStage.jsx';
import {ChatPanel} from '../../desk/chat/ChatPanel.jsx';
import {useChat} from '../../desk/chat/useChat.js';
import {summaryDraftKey, SummaryForm} from '../../desk/SummaryForm.jsx';
import {useTakeWork} from '../../desk/useTakeWork.js';
import {Work} from './Work.jsx';

const WaitingCall = ({item, lineBusy}) => {
  const {t} = useTranslation();
  const take = useTakeWork();
  return (
    <Work item={item}>
      <Empty icon={IconVideo} title={t('call.waiting')}>
        {t(lineBusy ? 'call.lineBusy' : 'call.waitingHelp')}
        <Button
          display="block"
          mx="auto"
          mt="md"
          size="md"
          disabled={lineBusy}
          loading={take.isPending}
          onClick={() => take.mutate(item)}>
          {t('call.accept')}
        </Button>
      </Empty>
    </Work>
  );
};

const LiveCall = ({item}) => {
  const {t} = useTranslation();
  const {threadId, member, memberId, kind} = item.work;
  const chat = useChat(threadId);
  return (
    <Work
      item={item}
      aside={
        <Paper bg="var(--wash)" p="sm">
          <SummaryForm
            draftKey={summaryDraftKey(
              memberId,
              kind === 'care' ? 'video' : kind,
            )}>
            <Text size="xs">{t('call.notesHelp')}</Text>
          </SummaryForm>
        </Paper>
      }>
      <CallStage />
      {chat && <ChatPanel key={threadId} chat={chat} member={member} />}
    </Work>
  );
};

export const CallWork = (props) =>
  props.item.waiting ? <WaitingCall {...props} /> : <LiveCall {...props} />;
