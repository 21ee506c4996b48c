import {View} from 'react-native';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import Text from '../Text';

const useStyles = makeStyles(({colors}) => ({
  band: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.surface,
  },
  value: {paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm},
}));

// A grey band over a bold value. With no value it heads a group of rows.
const LabelBand = ({label, value}) => {
  const styles = useStyles();
  return (
    <View accessible>
      <Text variant="label" style={styles.band}>
        {label}
      </Text>
      {value ? (
        <Text variant="strong" style={styles.value}>
          {value}
        </Text>
      ) : null}
    </View>
  );
};

export default LabelBand;
