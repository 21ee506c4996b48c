import Tabs from '../../components/AppNavigation/Tabs';
import {useCareUnread} from '../../hook/useUnread';
import {ROUTES} from '../../variables/routes';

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

const MemberTabs = () => {
  const badge = useCareUnread();
  return (
    <Tabs
      tabs={TABS.map((tab) =>
        tab.name === ROUTES.CARE ? {...tab, badge} : tab,
      )}
    />
  );
};

export default MemberTabs;
