import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {reportCrash} from '../../services/device/crashReports';
import {EmergencyNumbers, EmptyState, Screen} from '../Common';
import ServiceLine from '../ServiceLine';

const Crashed = ({onRetry}) => {
  const {t} = useTranslation();
  return (
    <Screen tab title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('startUp.crashed')}
        message={t('startUp.crashedHint')}
        action={{title: t('common.retry'), onPress: onRetry}}
      />
      <ServiceLine />
      <EmergencyNumbers />
    </Screen>
  );
};

// React catches rendering errors only in a class.
class CrashBoundary extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}

export default CrashBoundary;
