import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import Badge from '../Badge';
import Icon from '../Icon';
import IconDisc from '../IconDisc';
import Text from '../Text';
import Touchable from '../Touchable';

const useStyles = makeStyles(({colors}) => ({
  row: {
    minHeight: 64,
    gap: SPACE.sm + SPACE.xs,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));

// It has no side padding: group rows in a View inside a padded Screen.
const ListRow = ({
  icon,
  tone,
  title,
  subtitle,
  badge,
  right,
  children,
  style,
  ...props
}) => {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[layout.row, styles.row, style]} {...props}>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View style={layout.fill}>
        <Text variant="heading" color="text">
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      <Badge count={badge} />
      {right ?? (props.onPress && <Icon name="chevron-right" color="muted" />)}
    </Frame>
  );
};

export default ListRow;
