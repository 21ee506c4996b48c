import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import Button from '../Button';
import Text from '../Text';

// `action` is {title, onPress}, shown beside the heading.
const Section = ({title, action, children}) => (
  <View style={layout.stack}>
    <View style={layout.row}>
      <Text role="heading" aria-level={2} variant="heading" style={layout.fill}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </View>
    {children}
  </View>
);

export default Section;
