import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import layout from '../../assets/styles/partials/layout';
import {useColors} from '../../assets/styles/theme';
import {useSignedIn} from '../../hook/useAccount';
import {navigationRef, openWaitingScreen} from '../../utils/navigation';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, cardStyle: layout.fill};

// A route is {name, load, access, options}. `load` is first called when the
// screen opens. `access` is 'member' (the default), 'guest' or 'anyone'.
const AppNavigation = ({routes}) => {
  const {ground} = useColors();
  const visitor = useSignedIn() ? 'member' : 'guest';
  const theme = {
    ...DefaultTheme,
    colors: {...DefaultTheme.colors, background: ground},
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={openWaitingScreen}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {routes
          .filter(({access = 'member'}) => [visitor, 'anyone'].includes(access))
          .map(({name, load, options}) => (
            <Stack.Screen
              key={name}
              navigationKey={visitor}
              name={name}
              getComponent={load}
              options={options}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigation;
