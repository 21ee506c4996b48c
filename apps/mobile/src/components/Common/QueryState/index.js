import {isOffline} from '@telehealth/client/api';
import {useTranslation} from 'react-i18next';
import {problemMessage} from '../../../utils/problems';
import EmptyState from '../EmptyState';
import Loading from '../Loading';
import MembershipInactive from '../MembershipInactive';

// Calls `children` with the query's data, however old. Until there is any, it
// shows the loading, offline or error state.
const QueryState = ({query, children}) => {
  const {t} = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error?.code === 'membership_inactive') {
    return <MembershipInactive />;
  }
  const retry = {
    title: t('common.retry'),
    variant: 'outline',
    onPress: () => query.refetch(),
  };
  if (query.isPaused || isOffline(query.error)) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('common.offline')}
        message={t('common.offlineHint')}
        action={!query.isPaused && retry}
      />
    );
  }
  return query.error ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={problemMessage(query.error)}
      action={retry}
    />
  ) : (
    <Loading />
  );
};

export default QueryState;
