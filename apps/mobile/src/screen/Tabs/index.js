import {fromAreas} from '../../areas';
import Tabs from '../../components/AppNavigation/Tabs';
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
  // The areas never change, so these hooks always run in the same order.
  const badge = fromAreas('useCareBadge').reduce(
    (sum, count) => sum + count(),
    0,
  );
  return (
    <Tabs
      tabs={TABS.map((tab) =>
        tab.name === ROUTES.CARE ? {...tab, badge} : tab,
      )}
    />
  );
};

export default MemberTabs;
