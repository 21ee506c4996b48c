import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {MembershipGate} from '../../components/Common';
import {useMember} from '../../hook/useAccount';
import Conversation from './_Partials/Conversation';
import Disclaimer from './_Partials/Disclaimer';

const Chat = () => {
  const {t} = useTranslation();
  const threadId = useMember()?.careThreadId;
  const accepted = useSelector((state) => state.call.disclaimers.chat);
  return (
    <MembershipGate title={t('chat.title')}>
      {accepted && threadId ? (
        <Conversation kind="care" threadId={threadId} />
      ) : (
        <Disclaimer />
      )}
    </MembershipGate>
  );
};

export default Chat;
