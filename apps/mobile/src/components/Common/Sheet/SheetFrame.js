import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {PAGE_MAX_WIDTH, RADIUS} from '../../../assets/styles/variables';
import Text from '../Text';

const useStyles = makeStyles(({colors}) => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.ground,
  },
}));

// iOS shows one modal at a time: close a sheet before opening another, or ask().
const SheetFrame = ({title, onClose, children, ...modalProps}) => {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      {...modalProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, {paddingBottom: bottom}]}>
          <ScrollView
            key={title}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.padded, layout.loose]}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default SheetFrame;
