import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS} from '../../../assets/styles/variables';
import {Button, Card, Icon, Notice, Text} from '../../../components/Common';
import {Picture} from '../../../services/device/Picture';
import {mediaAddress} from '../../../services/news';

const WIDE = 16 / 9;

const useStyles = makeStyles(({colors}) => ({
  frame: {
    width: '100%',
    aspectRatio: WIDE,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.wash,
  },
  player: {backgroundColor: 'black'},
}));

const Photo = (props) => {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(WIDE);
  return (
    <Picture
      isPublic
      style={[styles.frame, {aspectRatio}]}
      onLoad={({source}) =>
        setAspectRatio(source.width / source.height || WIDE)
      }
      {...props}
    />
  );
};

// Nothing is downloaded until the member asks, since mobile data costs.
const Video = (props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [playing, setPlaying] = useState(false);
  // It must not play on behind another screen, such as a call.
  useFocusEffect(useCallback(() => () => setPlaying(false), []));
  if (playing) {
    const {VideoPlayer} = require('../../../services/device/VideoPlayer');
    return <VideoPlayer style={[styles.frame, styles.player]} {...props} />;
  }
  return (
    <Card
      style={[layout.centered, styles.frame]}
      onPress={() => setPlaying(true)}>
      <Icon name="play-circle" size={64} />
      <Text variant="strong" color="accent">
        {t('news.watch')}
      </Text>
    </Card>
  );
};

const VIEWS = {image: Photo, video: Video};

const Media = ({item}) => {
  const {t} = useTranslation();
  const [failed, setFailed] = useState(false);
  const MediaView = VIEWS[item.mediaType];
  return failed ? (
    <Notice
      tone="warning"
      action={
        <Button
          variant="outline"
          title={t('common.retry')}
          onPress={() => setFailed(false)}
        />
      }>
      {t(`news.failed.${item.mediaType}`)}
    </Notice>
  ) : (
    <MediaView
      uri={mediaAddress(item)}
      label={item.mediaDescription || item.title}
      onError={() => setFailed(true)}
    />
  );
};

export default Media;
