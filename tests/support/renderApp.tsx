import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '@/src/context/ServicesContext';
import { NOW } from './builders';
import { createTestContext, type TestContext, type TestOptions } from './testContext';

const ROUTE_LOADING_TIMEOUT_MS = 900_000;

// With an empty Babel cache this takes minutes, which would time out the first test.
beforeAll(() => {
  for (const filePath of readdirSync('app', { recursive: true, encoding: 'utf8' })) {
    if (filePath.endsWith('.tsx')) jest.requireActual(path.resolve('app', filePath));
  }
}, ROUTE_LOADING_TIMEOUT_MS);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

/** Advances the fake clock, and lets the promises and renders that are due finish. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes. Unmounting and launching with the same context is a cold start. */
export async function launchApp({ services }: TestContext, initialUrl = '/') {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  // The first pass loads the session; this one loads what the screens request when they mount.
  await advanceTime(0);
}

export async function renderApp(initialUrl = '/', options: TestOptions = {}) {
  const context = await createTestContext(options);
  await launchApp(context, initialUrl);
  return context;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
