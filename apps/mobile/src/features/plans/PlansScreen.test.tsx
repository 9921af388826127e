import { screen } from '@testing-library/react-native';

import { renderApp, type TestApp } from '@/testing/renderApp';
import { openTab, pressButton } from '@/testing/userActions';

import { createPlanState } from '../../../dev/server/fixtures/plans';

const VERIFY = 'POST /subscriptions/verify';
const PRACTITIONER = 'mizizi.practitioner.monthly';

async function openPlans(options?: Parameters<typeof renderApp>[0]): Promise<TestApp> {
  const app = await renderApp(options);
  await app.navigate('Plans');
  return app;
}

function getPlan(app: TestApp): string | undefined {
  return app.session.state.profile?.planState.plan;
}

describe('offers', () => {
  it('shows the limits and the prices of the store', async () => {
    await openPlans();
    for (const text of ['$4.99 a month', '300 plant scans', '$29.99 a month', '5 plant scans']) {
      expect(await screen.findByText(text)).toBeVisible();
    }
  });

  it('says which limit was reached', async () => {
    const app = await renderApp({
      prepare: ({ account }) => {
        account.profile.planState = createPlanState('trial', { queriesUsed: 10 });
      },
    });
    await app.navigate('Plans', { reachedLimit: 'queries' });
    expect(screen.getByText('You have used all 10 questions')).toBeVisible();
  });

  it('offers no smaller plan to an account with a granted one', async () => {
    await openPlans({
      prepare: ({ account }) => (account.profile.planState = createPlanState('institution')),
    });
    await screen.findByText('$4.99 a month');
    expect(screen.queryByRole('button', { name: /^Choose/ })).toBeNull();
  });

  it.each([
    ['trial', ['Practitioner', 'Institution', 'Trial']],
    ['institution', ['Institution', 'Practitioner', 'Trial']],
  ] as const)('orders the plans for an account on %s', async (plan, expectedNames) => {
    await openPlans({
      prepare: ({ account }) => (account.profile.planState = createPlanState(plan)),
    });
    const headings = screen.getAllByRole('heading', { name: /^(Trial|Practitioner|Institution)$/ });
    expect(headings.map((heading) => heading.children.join(''))).toEqual(expectedNames);
  });

  it('offers no second subscription beside one in the other store', async () => {
    await openPlans({
      prepare: ({ account: { profile } }) => {
        profile.planState = createPlanState('practitioner');
        profile.subscription = {
          store: 'google',
          productId: PRACTITIONER,
          status: 'active',
          expiresAt: profile.planState.planExpiresAt ?? '',
          willRenew: true,
        };
      },
    });
    await screen.findByText('$29.99 a month');
    expect(screen.getByText(/billed to your Google Play account/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Choose/ })).toBeNull();
  });

  it('loads the prices again after the store failed', async () => {
    const app = await openPlans({
      prepare: ({ services }) =>
        jest.spyOn(services.billing, 'getProducts').mockRejectedValueOnce(new Error()),
    });
    await pressButton(app, 'Retry');
    expect(screen.getByText('$4.99 a month')).toBeVisible();
  });

  it('keeps Emergency one tap away while offline', async () => {
    const app = await renderApp();
    await app.setOnline(false);
    await app.navigate('Plans');
    await pressButton(app, 'Emergency');
    expect(app.routeName).toBe('Emergency');
  });
});

describe('purchase', () => {
  it('updates the plan and returns to the previous screen', async () => {
    const app = await renderApp();
    await openTab(app, 'Account');
    await pressButton(app, 'See plans');
    await pressButton(app, 'Choose Practitioner');
    expect(app.routeName).toBe('Account');
    expect(screen.getByText('300 of 300')).toBeVisible();
    expect(await app.services.billing.listUnfinishedPurchases()).toEqual([]);
  });

  it.each([
    ['cancel', /Purchase cancelled/],
    ['failure', /store could not complete/],
    ['pending', /waiting for your payment/],
  ] as const)('leaves the plan unchanged with a message on %s', async (outcome, message) => {
    const app = await openPlans();
    app.services.billing.chooseOutcome = async () => outcome;
    await pressButton(app, 'Choose Practitioner');
    expect(screen.getByText(message)).toBeVisible();
    expect(getPlan(app)).toBe('trial');
  });

  it('says when a smaller plan starts at the next renewal', async () => {
    const app = await openPlans({
      async prepare({ services: { billing } }) {
        const currentPurchase = await billing.purchase('mizizi.institution.monthly', 'profile');
        jest.spyOn(billing, 'purchase').mockResolvedValue(currentPurchase);
      },
    });
    await pressButton(app, 'Choose Practitioner');
    expect(screen.getByText(/starts at your next renewal/)).toBeVisible();
  });

  it.each([
    ['invalid_receipt', 400, /did not confirm this purchase/, 0],
    ['receipt_in_use', 409, /another Mizizi account/, 1],
  ] as const)('shows the refusal %s', async (code, status, message, unfinishedCount) => {
    const app = await openPlans();
    app.network.refuseNext(VERIFY, status, code);
    await pressButton(app, 'Choose Practitioner');
    expect(screen.getByText(message)).toBeVisible();
    expect(await app.services.billing.listUnfinishedPurchases()).toHaveLength(unfinishedCount);
  });
});

describe('a purchase that the server was not told about', () => {
  async function payWhileOffline(): Promise<TestApp> {
    const app = await openPlans();
    await app.setOnline(false);
    await pressButton(app, 'Choose Practitioner');
    expect(screen.getByText(/You have paid/)).toBeVisible();
    return app;
  }

  it('is sent on reconnect', async () => {
    const app = await payWhileOffline();
    await app.setOnline(true);
    expect(getPlan(app)).toBe('practitioner');
    expect(screen.queryByText(/You have paid/)).toBeNull();
  });

  it('is sent at the next launch', async () => {
    const app = await payWhileOffline();
    await app.kill();
    await app.setOnline(true);
    await app.launch();
    expect(getPlan(app)).toBe('practitioner');
  });

  it('is sent when the store completes a pending payment', async () => {
    const app = await renderApp();
    await app.runAction(() => app.services.billing.completePayment(PRACTITIONER, 'profile'));
    expect(getPlan(app)).toBe('practitioner');
  });
});

describe('restore', () => {
  it('applies a finished purchase', async () => {
    const app = await openPlans({
      async prepare({ services: { billing } }) {
        const result = await billing.purchase(PRACTITIONER, 'deleted-profile');
        if (result.status === 'purchased') await billing.finishPurchase(result.purchase);
      },
    });
    expect(getPlan(app)).toBe('trial');
    await pressButton(app, 'Restore purchases');
    expect(getPlan(app)).toBe('practitioner');
  });

  it('says when the store has no purchase', async () => {
    await pressButton(await openPlans(), 'Restore purchases');
    expect(screen.getByText(/no subscription to restore/)).toBeVisible();
  });
});
