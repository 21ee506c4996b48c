import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {makeStyles} from '../../assets/styles/theme';
import {PAGE_MAX_WIDTH} from '../../assets/styles/variables';
import {loadFonts} from '../../services/device/fonts';
import Dialog from './_Partials/Dialog';
import Toast from './_Partials/Toast';

loadFonts();

const useStyles = makeStyles(({colors}) => ({
  window: {flex: 1, alignItems: 'center', backgroundColor: colors.surface},
  page: {
    flex: 1,
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.brand,
  },
}));

// Keeps the app phone-wide in a wide window, under its dialog and toast.
const AppFrame = ({children}) => {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar barStyle="light-content" />
      <View role="main" style={styles.page}>
        {children}
        <Toast />
        <Dialog />
      </View>
    </GestureHandlerRootView>
  );
};

export default AppFrame;
