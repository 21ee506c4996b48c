import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ROUTES} from '../../variables/routes';
import TabBar from './_Partials/TabBar';

const TABS = [
  {name: ROUTES.HOME, icon: 'home', load: () => require('../Home').default},
  {
    name: ROUTES.CARE,
    icon: 'message-plus',
    load: () => require('../Care').default,
  },
  {
    name: ROUTES.BENEFITS,
    icon: 'tag',
    load: () => require('../Benefits').default,
  },
  {
    name: ROUTES.MY_HEALTH,
    icon: 'heart',
    load: () => require('../MyHealth').default,
  },
  {
    name: ROUTES.MORE,
    icon: 'dots-horizontal-circle',
    load: () => require('../More').default,
  },
];

const BottomTabs = createBottomTabNavigator();
const renderBar = (props) => <TabBar tabs={TABS} {...props} />;

const MemberTabs = () => (
  <BottomTabs.Navigator screenOptions={{headerShown: false}} tabBar={renderBar}>
    {TABS.map(({name, load}) => (
      <BottomTabs.Screen key={name} name={name} getComponent={load} />
    ))}
  </BottomTabs.Navigator>
);

export default MemberTabs;
