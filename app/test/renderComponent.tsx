import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createQueryClient, settingsQueryKey } from '../src/hooks/queryClient';
import { AppReactContext } from '../src/hooks/useAppContext';
import { createI18n } from '../src/i18n/createI18n';
import { readSettings } from '../src/storage/settings';
import { createTestContext } from './createTestContext';

/** Renders `element` in English without loading any screen. Takes the options of `createTestContext`, and returns its result. */
export async function renderComponent(element, options = {}) {
  const context = await createTestContext(options);
  const queryClient = createQueryClient();
  queryClient.setQueryData(settingsQueryKey, await readSettings(context.database));
  await renderAsync(
    <I18nextProvider i18n={createI18n()}>
      <AppReactContext value={context}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>{element}</NavigationContainer>
        </QueryClientProvider>
      </AppReactContext>
    </I18nextProvider>,
  );
  return context;
}
