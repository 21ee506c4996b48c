import {useTranslation} from 'react-i18next';
import {useCareUnread} from '../../hook/useUnread';
import {showCareChat} from '../../utils/careNavigation';
import {CareAction, useWhenActive} from '../Common';

const ChatAction = ({tile}) => {
  const {t} = useTranslation();
  return (
    <CareAction
      tile={tile}
      icon="chat"
      label={t('chat.title')}
      hint={t('chat.hint')}
      badge={useCareUnread()}
      onPress={useWhenActive()(showCareChat)}
    />
  );
};

export default ChatAction;
