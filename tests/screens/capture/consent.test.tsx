import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../support/renderApp';

test('the first submit names the model provider before anything is sent', async () => {
  const { api } = await renderApp('/capture', { profile: { hasAiConsent: false } });
  await pressButton('Camera');

  await pressButton('Submit · free');

  expect(await screen.findByText(/run by Example Provider/)).toBeOnTheScreen();
  expect(api.listRequests('POST /investigations')).toEqual([]);
});
