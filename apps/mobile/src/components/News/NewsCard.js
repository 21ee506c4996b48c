import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {makeStyles} from '../../assets/styles/theme';
import {RADIUS, SPACE} from '../../assets/styles/variables';
import {Picture} from '../../services/device/Picture';
import {mediaAddress} from '../../services/news';
import {ROUTES} from '../../variables/routes';
import {Card, Icon, Text} from '../Common';

const THUMBNAIL = 72;
const CATEGORY_ICONS = {
  tips: 'lightbulb-on-outline',
  questions: 'help-circle-outline',
  nutrition: 'food-apple-outline',
  exercise: 'walk',
};

const useStyles = makeStyles(({colors}) => ({
  card: {padding: SPACE.sm},
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
  picture: {position: 'absolute', backgroundColor: 'transparent'},
}));

const NewsCard = ({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {title, category, mediaType} = item;
  const isVideo = mediaType === 'video';
  return (
    <Card
      style={[layout.row, styles.card]}
      onPress={() => navigation.navigate(ROUTES.NEWS_ITEM, {item})}>
      <View style={[layout.centered, styles.thumbnail]}>
        <Icon
          name={isVideo ? 'play-circle' : CATEGORY_ICONS[category]}
          color="heading"
          size={36}
        />
        {mediaType === 'image' && (
          <Picture
            isPublic
            uri={mediaAddress(item)}
            style={[styles.thumbnail, styles.picture]}
          />
        )}
      </View>
      <View style={layout.fill}>
        <Text variant="label" color="accent">
          {t(`news.category.${category}`)}
          {isVideo && ` · ${t('news.video')}`}
        </Text>
        <Text variant="strong">{title}</Text>
      </View>
    </Card>
  );
};

export default NewsCard;
