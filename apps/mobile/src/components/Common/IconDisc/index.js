import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useColors} from '../../../assets/styles/theme';
import {TONES} from '../../../assets/styles/variables/colors';
import {useLargeText} from '../../../hook/useLargeText';
import Icon from '../Icon';

// An ornament, so large text takes its room.
const IconDisc = ({name, tone = 'info', size = 44}) => {
  const [ink, wash] = TONES[tone];
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useColors()[wash],
  };
  return useLargeText() ? null : (
    <View style={[layout.centered, disc]}>
      <Icon name={name} color={ink} size={Math.round(size * 0.55)} />
    </View>
  );
};

export default IconDisc;
