import { screen } from '@testing-library/react-native';
import { launchApp } from './renderApp';
import { createTestContext } from './testContext';

export const VERIFY_ROUTE = 'POST /store/verify';
export const BUY_LABEL = 'Buy 10 credits for £7.99';

/** The balance starts at 0. */
export async function createStoreContext() {
  const context = await createTestContext({ profile: { creditBalance: 0 } });
  return { ...context, billing: context.services.billing, ledger: context.serverData.ledger };
}

export async function renderStore(initialUrl = '/store') {
  const context = await createStoreContext();
  await launchApp(context, initialUrl);
  return context;
}

export function findBalance(creditBalance: number) {
  return screen.findByLabelText(new RegExp(`^Balance: ${creditBalance} Deep Analysis credit`));
}
