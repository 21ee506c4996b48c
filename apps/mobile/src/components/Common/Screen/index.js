import {RefreshControl, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import {usePullToRefresh} from '../../../hook/usePullToRefresh';
import Header from '../Header';

// Leaves room for a field's error and the next control above the keyboard.
const KEYBOARD_CLEARANCE = 96;

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  content: {flexGrow: 1},
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));

// The frame of every screen; other props go to Header. A screen with its own
// list turns `scroll` off, and then gets no padding either.
const Screen = ({
  scroll = true,
  padded = scroll,
  header,
  footer,
  onRefresh,
  children,
  ...headerProps
}) => {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const refresh = usePullToRefresh(onRefresh);
  const spacing = padded && [layout.padded, layout.loose];
  return (
    <View style={[styles.screen, !headerProps.tab && {paddingBottom: bottom}]}>
      {header ?? <Header {...headerProps} />}
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refresh} />}
          contentContainerStyle={[styles.content, spacing]}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[layout.fill, spacing]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
};

export default Screen;
