import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {SPACE} from '../../../assets/styles/variables';
import Button from '../Button';
import IconDisc from '../IconDisc';
import Text from '../Text';

const styles = StyleSheet.create({
  state: {flexGrow: 1, paddingVertical: SPACE.lg, paddingHorizontal: SPACE.sm},
  action: {marginTop: SPACE.sm},
});

// `action` is a Button's props.
const EmptyState = ({icon, tone, title, message, action}) => (
  <View style={[layout.centered, layout.stack, styles.state]}>
    {icon && <IconDisc name={icon} tone={tone} size={72} />}
    <Text variant="heading" center>
      {title}
    </Text>
    {message ? (
      <Text color="muted" center>
        {message}
      </Text>
    ) : null}
    {action && <Button style={styles.action} {...action} />}
  </View>
);

export default EmptyState;
