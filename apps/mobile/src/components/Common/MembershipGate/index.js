import {useTranslation} from 'react-i18next';
import {useMember} from '../../../hook/useAccount';
import {ask} from '../../../utils/feedback';
import EmergencyNumbers from '../EmergencyNumbers';
import MembershipInactive from '../MembershipInactive';
import Screen from '../../Common/Screen';

export const useInactive = () => (useMember()?.status ?? 'active') !== 'active';

// Wraps an action, so that an inactive member is told why it is blocked.
export const useWhenActive = () => {
  const {t} = useTranslation();
  const inactive = useInactive();
  const explain = () =>
    ask({
      title: t('membership.inactive'),
      message: t('membership.inactiveHint'),
      content: <EmergencyNumbers />,
    });
  return (action) => (inactive ? explain : action);
};

// Wraps a whole screen, and replaces it as soon as the membership is inactive.
const MembershipGate = ({title, children}) =>
  useInactive() ? (
    <Screen title={title}>
      <MembershipInactive />
    </Screen>
  ) : (
    children
  );

export default MembershipGate;
