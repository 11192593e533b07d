import { randomUUID } from 'node:crypto';
import {
  test as base,
  expect,
  type APIRequestContext,
  type BrowserContext,
} from '@playwright/test';
import { API_URL } from './environment';

/** Logged by Chromium itself, not by the app: a rejected or offline request, and GPU notices. */
const BROWSER_MESSAGE_PATTERN = /^Failed to load resource|GL Driver Message/;

export interface TestUser {
  id: string;
  /** Calls the API with the user's session, to arrange and to check state. */
  api: APIRequestContext;
  /** Makes the sign-in buttons of another browser context open this account too. */
  routeSignIn: (context: BrowserContext) => Promise<void>;
}

/**
 * Runs in the page. Playwright clicks faster than a person, so the app would take two clicks at one
 * position for a double tap. This dates clicks a second apart, and those of a dblclick 100 ms apart.
 */
function spaceClickTimes() {
  let timeStamp = 0;
  addEventListener(
    'click',
    (event) => {
      timeStamp += event.detail === 2 ? 100 : 1000;
      Object.defineProperty(event, 'timeStamp', { value: timeStamp });
    },
    { capture: true },
  );
}

export const test = base.extend<{ user: TestUser; consoleCheck: void }>({
  async context({ context }, provideFixture) {
    await context.addInitScript(spaceClickTimes);
    await provideFixture(context);
  },
  /** A new account for each test, which either sign-in button opens. */
  user: [
    async ({ context, playwright, request }, provideFixture) => {
      const data = {
        provider: 'apple',
        identityToken: `user:${randomUUID()}`,
        authorizationCode: 'e2e',
        displayName: 'Field Geologist',
      };
      const { sessionToken, profile } = await (
        await request.post(`${API_URL}/auth/session`, { data })
      ).json();
      async function routeSignIn(phoneContext: BrowserContext) {
        await phoneContext.route(`${API_URL}/auth/session`, (route) =>
          route.fallback(route.request().method() === 'POST' ? { postData: data } : {}),
        );
      }
      await routeSignIn(context);
      const api = await playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { Authorization: `Bearer ${sessionToken}` },
        failOnStatusCode: true,
      });
      await provideFixture({ id: profile.id, api, routeSignIn });
      await api.dispose();
    },
    { auto: true },
  ],
  /** Fails a test in which the app logs an error or a warning. */
  consoleCheck: [
    async ({ page }, provideFixture) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(String(error)));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await provideFixture();
      expect(messages.filter((text) => !BROWSER_MESSAGE_PATTERN.test(text))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
