import {useTranslation} from 'react-i18next';
import layout from '../../assets/styles/partials/layout';
import {Screen} from '../../components/Common';
import MessagePicture from './_Partials/MessagePicture';

const Photo = ({route: {params}}) => {
  const {t} = useTranslation();
  return (
    <Screen scroll={false} title={t('chat.photo')}>
      <MessagePicture
        {...params}
        label={t('chat.photo')}
        contentFit="contain"
        style={layout.fill}
      />
    </Screen>
  );
};

export default Photo;
