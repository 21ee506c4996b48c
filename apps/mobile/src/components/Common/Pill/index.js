import {StyleSheet, View} from 'react-native';
import {useColors} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {TONES} from '../../../assets/styles/variables/colors';
import Text from '../Text';

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});

// The info tone's own wash would vanish on a card.
const PILL_TONES = {...TONES, info: ['heading', 'tint']};

const Pill = ({label, tone = 'info', style}) => {
  const [ink, wash] = PILL_TONES[tone];
  return (
    <View style={[styles.pill, {backgroundColor: useColors()[wash]}, style]}>
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
};

export default Pill;
