import layout from '../../../assets/styles/partials/layout';
import Icon from '../Icon';
import Touchable from '../Touchable';

const IconButton = ({icon, label, color, size = 26, style, ...props}) => (
  <Touchable aria-label={label} style={[layout.centered, style]} {...props}>
    <Icon name={icon} color={color} size={size} />
  </Touchable>
);

export default IconButton;
