import { act, cleanupAsync, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { createTestContext } from './createTestContext';

/** Renders the whole app in English. Takes the options of `createTestContext`, and returns its result. */
export async function renderApp(options = {}) {
  const context = await createTestContext(options);
  await launchApp(context.services);
  return context;
}

/** Mounts the app on existing services. Calling it again is a restart that keeps the database. */
export async function launchApp(services) {
  await cleanupAsync();
  AppState.currentState = 'active';
  AppState.addEventListener = jest.fn(addAppStateListener);
  await renderAsync(<App services={services} />);
  await screen.findAllByRole('heading');
}

export async function pressButton(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function openTab(name) {
  return pressButton(name, 'tab');
}

export async function enterBarcode(text) {
  fireEvent.changeText(await screen.findByLabelText('Type the code'), text);
  await pressButton('Look up the code');
}

const appStateListeners = new Set();

function addAppStateListener(_, listener) {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}
