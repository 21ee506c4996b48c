import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useLargeText} from '../../../hook/useLargeText';
import Card from '../Card';
import Icon from '../Icon';

// A card that opens a screen, as on Home.
const LinkCard = ({icon, onPress, children}) => (
  <Card style={layout.row} onPress={onPress}>
    {!useLargeText() && <Icon name={icon} size={44} color="heading" />}
    <View style={layout.fill}>{children}</View>
    <Icon name="chevron-right" color="muted" />
  </Card>
);

export default LinkCard;
