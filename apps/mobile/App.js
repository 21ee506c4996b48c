import {ThemeProvider} from '@rneui/themed';
import {QueryClientProvider} from '@tanstack/react-query';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {THEMES} from './src/assets/styles/theme';
import AppFrame from './src/components/AppFrame';
import i18n from './src/locales';
import Shell from './src/Shell';
import {queryClient} from './src/services/queries';
import {store} from './src/store';

const App = () => (
  <Provider store={store}>
    <QueryClientProvider client={queryClient}>
      <ThemeProvider theme={THEMES[useColorScheme()] ?? THEMES.light}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppFrame>
                <Shell />
              </AppFrame>
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </ThemeProvider>
    </QueryClientProvider>
  </Provider>
);

export default App;
