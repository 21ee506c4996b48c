import {SECOND} from '@telehealth/rules/dates';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {useSignal} from '../../../hook/useSignal';
import {currentToast} from '../../../utils/feedback';
import {Text, Touchable} from '../../Common';

const SHOWN_FOR = 5 * SECOND;
const ABOVE_TABS = 80;

const useStyles = makeStyles(({colors}) => ({
  toast: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  message: {flex: 1, paddingVertical: SPACE.sm},
}));

const Toast = () => {
  const styles = useStyles();
  const toast = useSignal(currentToast);
  const bottom = useSafeAreaInsets().bottom + ABOVE_TABS;

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => currentToast.set(null), SHOWN_FOR);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const act = () => {
    currentToast.set(null);
    toast.action.onPress();
  };
  return (
    <View
      role="status"
      pointerEvents={toast.action ? 'auto' : 'none'}
      style={[layout.row, styles.toast, {bottom}]}>
      <Text color="ground" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable onPress={act} style={layout.centered}>
          <Text variant="strong" color="ground">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

export default Toast;
