import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api';
import { renderApp, type TestApp } from '@/testing/renderApp';
import { openTab, pressButton } from '@/testing/userActions';

import { createPlanState } from '../../../dev/server/fixtures/plans';

async function openAccount(profile: Partial<Schemas['Profile']> = {}): Promise<TestApp> {
  const app = await renderApp({
    prepare: ({ account }) => Object.assign(account.profile, profile),
  });
  await openTab(app, 'Account');
  return app;
}

describe('plan', () => {
  const expiresAt = '2099-03-15T12:00:00Z';
  const planState = { ...createPlanState('practitioner'), planExpiresAt: expiresAt };
  const subscription = {
    store: 'apple',
    productId: 'mizizi.practitioner.monthly',
    status: 'active',
    expiresAt,
    willRenew: true,
  } as const;

  it.each([
    ['a renewing subscription', subscription, /^Renews on .*2099/],
    ['a cancelled subscription', { ...subscription, willRenew: false }, /^Ends on .*2099/],
    ['a failed payment', { ...subscription, status: 'grace' }, /^Your payment failed.*2099/],
    ['a grant', null, /^Ends on .*2099/],
  ] as const)('gives the date of %s', async (_, subscription, expectedText) => {
    await openAccount({ planState, subscription });
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('shows the fair-use cap only once it is reached', async () => {
    await openAccount({ planState: createPlanState('institution', { queriesUsed: 3000 }) });
    expect(screen.getByLabelText('Scans left')).toHaveAccessibilityValue({ text: 'No limit' });
    expect(screen.getByLabelText('Questions left')).toHaveAccessibilityValue({
      text: '0 of 3,000',
    });
  });

  it('shows an expiry without a restart', async () => {
    const app = await openAccount({ planState, subscription });
    app.account.profile.planState = createPlanState('trial', { scansUsed: 3 });
    await app.runAction(() => app.sockets.latest.receiveEvent('planChanged'));
    expect(screen.getByText('2 of 5')).toBeVisible();
  });
});

describe('display name', () => {
  async function submitName(app: TestApp, name: string): Promise<void> {
    await pressButton(app, 'Change your name');
    await fireEvent.changeText(screen.getByLabelText('Display name'), name);
    await pressButton(app, 'Save');
  }

  it('is saved without surrounding spaces', async () => {
    const app = await openAccount();
    await submitName(app, '  Wanjikũ ');
    expect(screen.getByText('Wanjikũ')).toBeVisible();
    expect(app.account.profile.displayName).toBe('Wanjikũ');
  });

  it.each([
    [' a ', 'Write at least 2 characters.'],
    ['a'.repeat(41), 'Write at most 40 characters.'],
  ])('refuses "%s"', async (name, message) => {
    await submitName(await openAccount(), name);
    expect(screen.getByText(message)).toBeVisible();
  });

  it('stays in the field when saving fails', async () => {
    const app = await openAccount();
    await app.setOnline(false);
    await submitName(app, 'New name');
    expect(screen.getByText(/No connection/)).toBeVisible();
    expect(screen.getByDisplayValue('New name')).toBeVisible();
  });
});

it('changes the tab labels at once, also offline', async () => {
  const app = await openAccount();
  await app.setOnline(false);
  await pressButton(app, 'Language, English');
  await fireEvent.press(screen.getByRole('radio', { name: 'Kiswahili' }));
  expect(await screen.findByLabelText('Maktaba')).toBeVisible();
});

it.each([
  ['user', 0],
  ['moderator', 1],
] as const)('shows a %s %i rows to the moderation queue', async (role, rowCount) => {
  await openAccount({ role });
  expect(screen.queryAllByRole('button', { name: 'Moderation queue' })).toHaveLength(rowCount);
});

it.each([false, true])('signs out with keepResultsOpen %s', async (keepResultsOpen) => {
  const app = await openAccount();
  await pressButton(app, 'Sign out');
  if (keepResultsOpen) await fireEvent.press(screen.getByRole('checkbox'));
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await app.waitUntilIdle();
  expect(app.routeName).toBe('SignIn');
  expect(screen.queryByText('Open saved results') !== null).toBe(keepResultsOpen);
});

describe('deletion', () => {
  async function typeConfirmation(text: string): Promise<TestApp> {
    const app = await openAccount();
    await app.session.state.account?.storage.files.writeFile('result.json', '{}');
    await pressButton(app, 'Delete my account and data');
    await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
    return app;
  }

  it('is disabled until DELETE is typed', async () => {
    await typeConfirmation('DELET');
    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  });

  it('says that the subscription is cancelled separately', async () => {
    await typeConfirmation('');
    expect(screen.getByText(/Cancel it separately in your App Store account/)).toBeVisible();
  });

  it('clears the phone and opens Onboarding', async () => {
    const app = await typeConfirmation('Delete ');
    await pressButton(app, 'Delete for good');
    expect(app.server.state.accountsByEmail.size).toBe(0);
    expect([app.routeName, app.disk.files.size]).toEqual(['Onboarding', 0]);
  });

  it('keeps everything when the request fails', async () => {
    const app = await typeConfirmation('DELETE');
    app.network.refuseNext('DELETE /me', 503, 'service_unavailable');
    await pressButton(app, 'Delete for good');
    expect(screen.getByText(/Mizizi is busy/)).toBeVisible();
    expect(app.disk.files.size).toBeGreaterThan(0);
  });

  it('keeps the results when the session expires after a failed request', async () => {
    const app = await typeConfirmation('DELETE');
    app.network.failNext('DELETE /me', 'unreachable');
    await pressButton(app, 'Delete for good');
    app.server.state.accountsByToken.clear();
    await pressButton(app, 'Delete for good');
    expect(app.routeName).toBe('SignIn');
    expect(app.disk.files.size).toBeGreaterThan(0);
  });

  it('clears the phone although the response was lost', async () => {
    const app = await typeConfirmation('DELETE');
    app.network.failNext('DELETE /me', 'lostResponse');
    await pressButton(app, 'Delete for good');
    await pressButton(app, 'Delete for good');
    expect([app.routeName, app.disk.files.size]).toEqual(['Onboarding', 0]);
  });
});
