import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect} from 'react';
import {enableScreens, screensEnabled} from 'react-native-screens';
import {useSelector} from 'react-redux';
import layout from '../../assets/styles/partials/layout';
import {useColors} from '../../assets/styles/theme';
import {useSignedIn} from '../../hook/useAccount';
import {useOutdated} from '../../hook/useOutdated';
import {selectIsLive} from '../../store/call';
import {dismissDialog} from '../../utils/feedback';
import {navigationRef, openWaitingScreen} from '../../utils/navigation';

// Already so on phones. In a browser it takes covered screens out of the tab order.
if (!screensEnabled()) {
  enableScreens();
}

const Stack = createStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, cardStyle: layout.fill};

// A call is finished before an update is asked for.
const useVisitor = () => {
  const signedIn = useSignedIn();
  const inCall = useSelector(selectIsLive);
  if (useOutdated() && !(signedIn && inCall)) {
    return 'outdated';
  }
  return signedIn ? 'member' : 'guest';
};

const opensTo =
  (visitor) =>
  ({access = 'member'}) =>
    access === 'anyone' || [access].flat().includes(visitor);

// A route is {name, load, access}. `load` is first called when the
// screen opens. `access` is 'anyone', or one or more of 'member' (the default),
// 'guest' and 'outdated'.
const ScreenStack = ({routes}) => {
  const {ground} = useColors();
  const visitor = useVisitor();
  // A question must not outlive the screens that asked it.
  useEffect(() => dismissDialog, [visitor]);
  const theme = {
    ...DefaultTheme,
    colors: {...DefaultTheme.colors, background: ground},
  };
  // The key drops every screen at once when a sign-in starts or ends.
  return (
    <NavigationContainer
      key={visitor}
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={openWaitingScreen}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {routes.filter(opensTo(visitor)).map(({name, load}) => (
          <Stack.Screen key={name} name={name} getComponent={load} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default ScreenStack;
