import {Button, Stack} from '@mantine/core';
import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {ProblemAlert} from './ProblemAlert.jsx';

const Crashed = () => {
  const {t} = useTranslation();
  const code = navigator.onLine ? 'unexpected' : 'network_unavailable';
  return (
    <Stack align="center" p="xl">
      <ProblemAlert problem={{code}} />
      <Button onClick={() => location.reload()}>{t('common.reload')}</Button>
    </Stack>
  );
};

// Also catches a lazy page that could not be fetched.
export class CrashBoundary extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  render() {
    return this.state.crashed ? <Crashed /> : this.props.children;
  }
}
