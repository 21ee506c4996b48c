import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS} from '../../../assets/styles/variables';
import {Text} from '../../../components/Common';
import {formatAs, formatMonth} from '../../../utils/format';

const useStyles = makeStyles(({colors}) => ({
  track: {
    height: 100,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  bar: {backgroundColor: colors.accent},
}));

const Label = (props) => (
  <Text variant="label" center maxFontSizeMultiplier={1.2} {...props} />
);

const AdherenceChart = ({bars}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={layout.row}>
      {bars.map(({month, done, total}) => {
        // Rounded down: 100% must mean every one.
        const share = `${total && Math.floor((100 * done) / total)}%`;
        const words =
          total > 0
            ? `${t('alarms.doneOf', {done, total})}, ${share}`
            : t('alarmHistory.empty');
        return (
          <View
            key={month}
            accessible
            role="img"
            aria-label={`${formatMonth(`${month}-01`)}: ${words}`}
            style={[layout.fill, layout.tight]}>
            <Label color="text">{total > 0 ? share : '–'}</Label>
            <View style={styles.track}>
              <View style={[styles.bar, {height: share}]} />
            </View>
            <Label>{formatAs(`${month}-01`, 'MMM')}</Label>
          </View>
        );
      })}
    </View>
  );
};

export default AdherenceChart;
