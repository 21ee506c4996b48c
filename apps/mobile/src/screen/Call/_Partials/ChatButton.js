import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Common';
import {useUnread} from '../../../hook/useUnread';
import {showChatOf} from '../../../utils/careNavigation';

const ChatButton = ({call, ...props}) => {
  const {t} = useTranslation();
  const count = useUnread(call.threadId);
  const label = t(`call.${call.kind}.chat`);
  return (
    <Button
      icon={count > 0 ? 'chat-alert' : 'chat'}
      title={count > 0 ? t('common.unread', {label, count}) : label}
      onPress={() => showChatOf(call)}
      {...props}
    />
  );
};

export default ChatButton;
