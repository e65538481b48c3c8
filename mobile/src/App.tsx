import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ModalHost } from './components/modal/ModalHost';
import { DialogPresenter } from './components/prompts/DialogPresenter';
import { ToastPresenter } from './components/prompts/ToastPresenter';
import { AppContext, type AppDependencies, useStores } from './context/AppContext';
import { useStoreState } from './hooks/useStoreState';
import { RootStack } from './navigation/RootStack';
import { ResumePrompt } from './screens/guidance/ResumePrompt';
import { ImportPresenter } from './screens/my-routes/ImportPresenter';
import { useTheme } from './styles/useTheme';

export function App({ services, stores, views }: AppDependencies) {
  const { colors, colorScheme } = useTheme();
  const dependencies = useMemo(() => ({ services, stores, views }), [services, stores, views]);
  return (
    <AppContext value={dependencies}>
      <I18nextProvider i18n={stores.localization.i18next}>
        <SafeAreaProvider
          initialMetrics={initialWindowMetrics}
          style={{ backgroundColor: colors.background }}
        >
          <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
          <ErrorBoundary onError={(error) => services.errorLog.logError('screen.render', error)}>
            <Screens />
          </ErrorBoundary>
        </SafeAreaProvider>
      </I18nextProvider>
    </AppContext>
  );
}

function Screens() {
  const { colorScheme } = useTheme();
  const isLoaded = useStoreState(useStores().isLoaded);
  if (!isLoaded) return null;
  return (
    <NavigationContainer theme={colorScheme === 'dark' ? DarkTheme : DefaultTheme}>
      <ModalHost>
        <RootStack />
        <ResumePrompt />
        <ImportPresenter />
        <DialogPresenter />
      </ModalHost>
      <ToastPresenter />
    </NavigationContainer>
  );
}
