import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {Icon, Text} from '../../../components/Common';
import {useOffline} from '../../../hook/useOffline';
import {api} from '../../../services/api';
import {Picture} from '../../../services/device/Picture';

// A sent photo by its `imageUrl`, or an unsent one by its `file`. One that
// could not be fetched is tried again when the network changes.
const MessagePicture = ({imageUrl, style, as: Viewer = Picture, ...props}) => {
  const {t} = useTranslation();
  const offline = useOffline();
  const [failedWhileOffline, setFailedWhileOffline] = useState(null);
  return failedWhileOffline === offline ? (
    <View style={[layout.centered, layout.tight, style]}>
      <Icon name="image-off-outline" color="muted" size={32} />
      <Text variant="caption" center>
        {t('chat.photoUnavailable')}
      </Text>
    </View>
  ) : (
    <Viewer
      uri={imageUrl && api.absoluteUrl(imageUrl)}
      headers={imageUrl && api.authHeaders()}
      onError={() => setFailedWhileOffline(offline)}
      style={style}
      {...props}
    />
  );
};

export default MessagePicture;
