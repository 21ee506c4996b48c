import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useColors} from '../../../assets/styles/theme';
import {TONES} from '../../../assets/styles/variables/colors';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

const ICONS = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

// `children` is the text; `action` is an element below it, such as a Button.
const Notice = ({tone = 'info', icon, title, action, children}) => {
  const [ink, wash] = TONES[tone];
  const alert = tone === 'danger' && {role: 'alert', 'aria-live': 'polite'};
  return (
    <Card style={{backgroundColor: useColors()[wash]}} {...alert}>
      <View style={layout.row}>
        <Icon name={icon ?? ICONS[tone]} color={ink} />
        <View style={layout.fill}>
          {title ? (
            <Text variant="strong" color={ink}>
              {title}
            </Text>
          ) : null}
          {children ? <Text>{children}</Text> : null}
        </View>
      </View>
      {action}
    </Card>
  );
};

export default Notice;
