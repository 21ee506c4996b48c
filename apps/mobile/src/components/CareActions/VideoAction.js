import {useTranslation} from 'react-i18next';
import {useCareCall} from '../../hook/useCareCall';
import {CareAction, useWhenActive} from '../Common';

const VideoAction = ({tile}) => {
  const {t} = useTranslation();
  const {start, starting} = useCareCall();
  return (
    <CareAction
      tile={tile}
      icon="video"
      label={t('call.video')}
      hint={t('call.hint')}
      busy={starting}
      onPress={useWhenActive()(start)}
    />
  );
};

export default VideoAction;
