import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import Button from '../Button';
import Text from '../Text';

const styles = StyleSheet.create({
  head: {justifyContent: 'space-between', rowGap: 0},
});

// `action` is {title, onPress}, shown beside the heading if there is room.
const Section = ({title, action, children}) => (
  <View style={layout.stack}>
    <View style={[layout.wrap, styles.head]}>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        style={layout.shrink}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </View>
    {children}
  </View>
);

export default Section;
