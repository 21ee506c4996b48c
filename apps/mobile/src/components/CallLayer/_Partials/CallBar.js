import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import {hangUp} from '../../../store/call/actions';
import {showCall} from '../../../utils/careNavigation';
import {Icon, Text, Touchable} from '../../Common';
import RoundButton from '../../RoundButton';

const useStyles = makeStyles(({colors}) => ({
  bar: {paddingHorizontal: SPACE.md, backgroundColor: colors.black},
  summary: {paddingVertical: SPACE.sm},
}));

const CallBar = ({summary, phase}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[layout.row, styles.bar, {paddingBottom: bottom}]}>
      <Touchable
        onPress={showCall}
        style={[layout.row, layout.fill, styles.summary]}>
        <Icon
          name={phase === 'waiting' ? 'timer-sand' : 'video'}
          color="white"
        />
        <View style={layout.fill}>
          <Text variant="strong" color="white" maxFontSizeMultiplier={1.4}>
            {summary}
          </Text>
          <Text variant="caption" color="white" maxFontSizeMultiplier={1.4}>
            {t('call.tapToReturn')}
          </Text>
        </View>
      </Touchable>
      {phase === 'in_call' && (
        <RoundButton
          fill="alert"
          icon="phone-hangup"
          label={t('call.hangUp')}
          onPress={hangUp}
        />
      )}
    </View>
  );
};

export default CallBar;
