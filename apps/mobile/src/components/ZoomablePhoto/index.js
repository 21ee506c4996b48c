import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {makeStyles} from '../../assets/styles/theme';
import {RADIUS, SPACE} from '../../assets/styles/variables';
import {IconButton} from '../Common';
import {Picture} from '../../services/device/Picture';

const MAX_ZOOM = 4;

const useStyles = makeStyles(({colors}) => ({
  buttons: {
    position: 'absolute',
    right: SPACE.sm,
    bottom: SPACE.sm,
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.ground,
  },
}));

// Buttons rather than a pinch, which unsteady hands find hard.
const ZoomablePhoto = (picture) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [frame, setFrame] = useState({width: 0, height: 0});
  const [zoom, setZoom] = useState(1);
  const size = {width: frame.width * zoom, height: frame.height * zoom};
  return (
    <View
      style={layout.fill}
      onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
      <ScrollView>
        <ScrollView horizontal>
          <Picture
            {...picture}
            contentFit="contain"
            contentPosition="top"
            style={size}
          />
        </ScrollView>
      </ScrollView>
      <View style={styles.buttons}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('documents.zoomOut')}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('documents.zoomIn')}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </View>
    </View>
  );
};

export default ZoomablePhoto;
