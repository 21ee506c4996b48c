import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Common';
import {useUnread} from '../../../hook/useUnread';
import {showChatOf} from '../../../utils/careNavigation';
import {withUnread} from '../../../utils/unread';

const ChatButton = ({call, ...props}) => {
  const {t} = useTranslation();
  const count = useUnread(call.threadId);

  return (
    <Button
      icon={count > 0 ? 'chat-alert' : 'chat'}
      title={withUnread(t(`call.${call.kind}.chat`), count)}
      onPress={() => showChatOf(call)}
      {...props}
    />
  );
};

export default ChatButton;
