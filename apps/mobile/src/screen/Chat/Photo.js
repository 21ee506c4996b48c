import {useTranslation} from 'react-i18next';
import layout from '../../assets/styles/partials/layout';
import {Screen} from '../../components/Common';
import ZoomablePhoto from '../../components/ZoomablePhoto';
import MessagePicture from './_Partials/MessagePicture';

const Photo = ({route: {params}}) => {
  const {t} = useTranslation();
  return (
    <Screen scroll={false} title={t('chat.photo')}>
      <MessagePicture
        {...params}
        label={t('chat.photo')}
        as={ZoomablePhoto}
        style={layout.fill}
      />
    </Screen>
  );
};

export default Photo;
