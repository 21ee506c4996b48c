import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const barFor = (tabs) => (props) => <TabBar tabs={tabs} {...props} />;

// A tab is {name, icon, load, badge}.
const Tabs = ({tabs}) => (
  <Tab.Navigator screenOptions={{headerShown: false}} tabBar={barFor(tabs)}>
    {tabs.map(({name, load}) => (
      <Tab.Screen key={name} name={name} getComponent={load} />
    ))}
  </Tab.Navigator>
);

export default Tabs;
