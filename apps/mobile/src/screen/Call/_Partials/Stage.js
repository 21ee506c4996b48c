import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import {IconButton, Text} from '../../../components/Common';

const useStyles = makeStyles(({colors}) => ({
  stage: {flex: 1, backgroundColor: colors.black},
  top: {gap: 0, padding: SPACE.xs, paddingRight: SPACE.sm},
  picture: {flex: 1, overflow: 'hidden'},
  message: {flexGrow: 1},
  controls: {gap: SPACE.sm, padding: SPACE.sm},
}));

// Words in the place of the other side's picture.
export const StageMessage = ({icon, title, hint, children}) => {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[
        layout.centered,
        layout.padded,
        layout.stack,
        styles.message,
      ]}>
      {icon}
      <View role="status" style={layout.tight}>
        <Text variant="title" color="white" center>
          {title}
        </Text>
        {hint ? (
          <Text color="white" center>
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </ScrollView>
  );
};

// The black frame of a call: who it is with, the picture, and the controls.
const Stage = ({staff, detail, corner, controls, children}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.stage, {paddingTop: top, paddingBottom: bottom}]}>
      <View style={[layout.row, styles.top]}>
        <IconButton
          icon="chevron-down"
          label={t('call.minimise')}
          color="white"
          size={32}
          onPress={() => navigation.goBack()}
        />
        <View style={layout.fill}>
          <Text
            role="heading"
            variant="heading"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {staff.name}
          </Text>
          <Text variant="caption" color="white" maxFontSizeMultiplier={1.4}>
            {t(`roles.${staff.role}`)} · {detail ?? staff.registryNumber}
          </Text>
        </View>
        {corner}
      </View>
      <View style={styles.picture}>{children}</View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
};

export default Stage;
