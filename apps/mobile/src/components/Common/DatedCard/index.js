import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import {useLargeText} from '../../../hook/useLargeText';
import {formatAs, formatDate} from '../../../utils/format';
import Card from '../Card';
import Pill from '../Pill';
import Text from '../Text';

const useStyles = makeStyles(({colors}) => ({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  sideBySide: {flexDirection: 'row'},
  band: {flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.xs},
  block: {
    minWidth: 60,
    alignItems: 'center',
    padding: SPACE.sm,
    backgroundColor: colors.brand,
  },
  body: {padding: SPACE.sm, justifyContent: 'center'},
}));

const BlockText = (props) => (
  <Text
    variant="label"
    color="onBrand"
    maxFontSizeMultiplier={1.4}
    {...props}
  />
);

// The blue block shows `date` (with its year if `showYear`), or else the text
// in `block`, such as a time. `pill` is {label, tone}. With large text the
// block becomes a band on top, and the words get the whole width.
const DatedCard = ({
  date,
  showYear,
  block,
  title,
  subtitle,
  pill,
  children,
  ...props
}) => {
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <Card style={[styles.card, !stacked && styles.sideBySide]} {...props}>
      {block ? (
        <View style={[styles.block, stacked ? styles.band : layout.centered]}>
          <BlockText variant="heading">{block}</BlockText>
        </View>
      ) : (
        <View
          accessible
          role="img"
          aria-label={formatDate(date)}
          style={[styles.block, stacked && styles.band]}>
          {stacked ? (
            <BlockText variant="heading">{formatDate(date)}</BlockText>
          ) : (
            <>
              <BlockText>{formatAs(date, 'MMM').toUpperCase()}</BlockText>
              <BlockText variant="display">{formatAs(date, 'D')}</BlockText>
              {showYear && <BlockText>{formatAs(date, 'YYYY')}</BlockText>}
            </>
          )}
        </View>
      )}
      <View style={[!stacked && layout.fill, layout.tight, styles.body]}>
        <View>
          <Text variant="heading">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {pill && <Pill {...pill} />}
        {children}
      </View>
    </Card>
  );
};

export default DatedCard;
