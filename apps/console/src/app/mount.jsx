import '@fontsource-variable/nunito';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './styles.css';
import './panes.css';
import './zod.js';
import './i18n.js';
import {MantineProvider} from '@mantine/core';
import {Notifications} from '@mantine/notifications';
import {QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {CrashBoundary} from '../components/CrashBoundary.jsx';
import {queryClient} from '../services/queryClient.js';
import {keepFocus} from './keepFocus.js';
import {cssVariables, theme} from './theme.js';

// Starts a page (the console or the counter) inside what both need.
export const mount = (page) => {
  keepFocus();
  createRoot(document.getElementById('root')).render(
    <MantineProvider
      theme={theme}
      cssVariablesResolver={cssVariables}
      defaultColorScheme="auto">
      <QueryClientProvider client={queryClient}>
        {/* No wider than the list, so that it covers no reply or call. */}
        <Notifications position="bottom-left" containerWidth="16rem" />
        <CrashBoundary>{page}</CrashBoundary>
      </QueryClientProvider>
    </MantineProvider>,
  );
};
