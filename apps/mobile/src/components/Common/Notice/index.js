import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useColors} from '../../../assets/styles/theme';
import {TONES} from '../../../assets/styles/variables/colors';
import {useAnnouncement} from '../../../hook/useAnnouncement';
import {useLargeText} from '../../../hook/useLargeText';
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
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && (title ?? children));
  return (
    <Card
      style={{backgroundColor: useColors()[wash]}}
      role={isAlert ? 'alert' : undefined}>
      <View style={layout.row}>
        {!useLargeText() && <Icon name={icon ?? ICONS[tone]} color={ink} />}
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
