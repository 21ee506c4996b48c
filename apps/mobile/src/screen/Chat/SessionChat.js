import {useTranslation} from 'react-i18next';
import {MembershipGate} from '../../components/Common';
import Conversation from './_Partials/Conversation';

const SessionChat = ({route: {params}}) => {
  const {t} = useTranslation();
  return (
    <MembershipGate title={t('chat.psychology.title')}>
      <Conversation kind="psychology" threadId={params.threadId} />
    </MembershipGate>
  );
};

export default SessionChat;
