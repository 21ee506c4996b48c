import {Button, Stack} from '@mantine/core';
import i18next from 'i18next';
import {Component} from 'react';
import {ProblemAlert} from './ProblemAlert.jsx';

// Also catches a lazy page that could not be fetched.
export class CrashBoundary extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  render() {
    return this.state.crashed ? (
      <Stack align="center" p="xl">
        <ProblemAlert
          problem={{
            code: navigator.onLine ? 'unexpected' : 'network_unavailable',
          }}
        />
        <Button onClick={() => location.reload()}>
          {i18next.t('common.reload')}
        </Button>
      </Stack>
    ) : (
      this.props.children
    );
  }
}
