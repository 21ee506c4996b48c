import {View} from 'react-native';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import Touchable from '../Touchable';

const useStyles = makeStyles(({colors}) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.sm + SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));

const Card = ({style, ...props}) => {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return <Frame style={[styles.card, style]} {...props} />;
};

export default Card;
