import {EMERGENCY_NUMBERS} from '@telehealth/rules/emergency';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {SPACE} from '../../assets/styles/variables';
import {showCareChat} from '../../utils/careNavigation';
import {dial} from '../../utils/dial';
import {Button} from '../Common';

// They stay side by side at any text size, leaving the screen to its content.
const LARGEST_TEXT = 1.15;

const styles = StyleSheet.create({
  half: {flexGrow: 1, paddingHorizontal: SPACE.sm},
});

// Stays in view on the psychology screens: a person who can answer right now.
const OtherHelp = () => {
  const {t} = useTranslation();
  const number = EMERGENCY_NUMBERS.cvv;
  return (
    <View style={layout.wrap}>
      <Button
        variant="outline"
        icon="chat"
        title={t('call.nurseChat')}
        onPress={showCareChat}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={styles.half}
      />
      <Button
        variant="danger"
        icon="phone"
        title={t('emergency.cvv', {number})}
        accessibilityHint={t('emergency.cvvHint')}
        onPress={() => dial(number)}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={styles.half}
      />
    </View>
  );
};

export default OtherHelp;
