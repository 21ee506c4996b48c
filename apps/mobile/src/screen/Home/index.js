import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Slot} from '../../areas';
import layout from '../../assets/styles/partials/layout';
import {makeStyles} from '../../assets/styles/theme';
import {RADIUS, SPACE} from '../../assets/styles/variables';
import {Screen, Text} from '../../components/Common';
import CardRow from '../../components/MemberCard/CardRow';
import CallAction from '../../components/ServiceLine/CallAction';
import {useMember} from '../../hook/useAccount';
import {queryClient} from '../../services/queries';
import {firstNameOf} from '../../utils/people';
import GuidanceNotice from './_Partials/GuidanceNotice';
import RecoveryInvite from './_Partials/RecoveryInvite';

const useStyles = makeStyles(({colors}) => ({
  banner: {
    gap: SPACE.sm + SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md + RADIUS.sheet,
    backgroundColor: colors.brand,
  },
  sheet: {
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.ground,
  },
}));

const Home = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = firstNameOf(useMember());
  return (
    <View style={layout.fill}>
      <Screen
        tab
        padded={false}
        title={t('home.greeting', {name})}
        onRefresh={() => queryClient.invalidateQueries()}>
        <View style={styles.banner}>
          <Text variant="large" color="onBrand" maxFontSizeMultiplier={1.5}>
            {t('home.banner')}
          </Text>
          <View style={layout.wrap}>
            <CallAction tile />
            <Slot name="careActions" tile />
          </View>
        </View>
        <View style={[styles.sheet, layout.padded, layout.loose]}>
          <CardRow />
          <RecoveryInvite />
          <Slot name="homeSections" />
        </View>
      </Screen>
      <GuidanceNotice />
    </View>
  );
};

export default Home;
