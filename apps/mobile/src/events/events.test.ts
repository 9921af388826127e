import { renderApp } from '@/testing/renderApp';
import { TestSockets } from '@/testing/TestSockets';

import { createPlanState } from '../../dev/server/fixtures/plans';
import { createScan } from '../../dev/server/fixtures/scans';
import { subscribeToEvents } from './subscribeToEvents';

const ABNORMAL_CLOSE_CODE = 1006;

describe('subscribeToEvents', () => {
  function createSubscription() {
    const sockets = new TestSockets();
    const onEvent = jest.fn();
    const services = { apiUrl: 'https://api.mizizi.test', openSocket: sockets.openSocket };
    return { sockets, onEvent, unsubscribe: subscribeToEvents(services, 'secret', onEvent) };
  }

  function measureReconnectDelay(sockets: TestSockets): number {
    const closeTime = Date.now();
    sockets.latest.close(ABNORMAL_CLOSE_CODE);
    jest.runOnlyPendingTimers();
    return Date.now() - closeTime;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('sends the token in the first message and not in the address', () => {
    const { sockets } = createSubscription();

    sockets.latest.listeners.onOpen();

    expect(sockets.latest.url).toBe('wss://api.mizizi.test/events');
    expect(sockets.latest.sentMessages).toEqual(['{"token":"secret"}']);
  });

  it('ignores unknown and malformed messages', () => {
    const { sockets, onEvent } = createSubscription();

    sockets.latest.receiveEvent('futureEvent');
    sockets.latest.listeners.onMessage('<html>');

    expect(onEvent).not.toHaveBeenCalled();
  });

  it('backs off to at most five minutes, and starts over after a connection succeeds', () => {
    const { sockets } = createSubscription();

    const delays = Array.from({ length: 12 }, () => measureReconnectDelay(sockets));
    sockets.latest.receiveEvent('ready');

    expect(delays.at(-1)).toBeGreaterThanOrEqual(150_000);
    expect(Math.max(...delays)).toBeLessThanOrEqual(300_000);
    expect(measureReconnectDelay(sockets)).toBeLessThanOrEqual(2_000);
  });

  it('does not reconnect after close code 4401', () => {
    const { sockets } = createSubscription();

    sockets.latest.close(4401);
    jest.runOnlyPendingTimers();

    expect(sockets.all).toHaveLength(1);
  });

  it('cancels a scheduled reconnection when unsubscribed', () => {
    const { sockets, unsubscribe } = createSubscription();

    sockets.latest.close(ABNORMAL_CLOSE_CODE);
    unsubscribe();
    jest.runOnlyPendingTimers();

    expect(sockets.all).toHaveLength(1);
  });
});

describe('live events in the app', () => {
  it('updates the plan on planChanged', async () => {
    const app = await renderApp();
    app.account.profile.planState = createPlanState('practitioner');

    await app.runAction(() => app.sockets.latest.receiveEvent('planChanged'));

    expect(app.session.state.profile?.planState.plan).toBe('practitioner');
  });

  it.each(['entryModerated', 'queueChanged'])('invalidates the community on %s', async (event) => {
    const app = await renderApp();
    const { queryClient } = app.session.state.connection;
    queryClient.setQueryData(['community', 'sample'], []);

    await app.runAction(() => app.sockets.latest.receiveEvent(event));

    expect(queryClient.getQueryState(['community', 'sample'])?.isInvalidated).toBe(true);
  });

  it('downloads scans only when another phone has added one', async () => {
    const app = await renderApp();
    const getDownloadCount = () => app.network.listRequests('GET /scans').length;
    const initialCount = getDownloadCount();

    await app.runAction(() => app.sockets.latest.receiveEvent('scanFinished'));
    expect(getDownloadCount()).toBe(initialCount);

    app.account.scans.push(createScan('identified'));
    app.account.profile.planState = createPlanState('trial', { scansUsed: 1 });
    await app.runAction(() => app.sockets.latest.receiveEvent('scanFinished'));
    expect(getDownloadCount()).toBe(initialCount + 1);
  });

  it('closes in the background and then fetches what it missed', async () => {
    const app = await renderApp();
    await app.runAction(() => app.sockets.latest.receiveEvent('ready'));

    await app.setForeground(false);
    expect(app.sockets.latest.isClosed).toBe(true);

    app.account.profile.planState = createPlanState('institution');
    await app.setForeground(true);
    await app.runAction(() => app.sockets.latest.receiveEvent('ready'));
    expect(app.session.state.profile?.planState.plan).toBe('institution');
  });

  it('closes on sign-out', async () => {
    const app = await renderApp();

    await app.runAction(() => app.session.signOut({ keepResultsOpen: false }));

    expect(app.sockets.all.map((socket) => socket.isClosed)).toEqual([true]);
  });

  it('opens Sign-in when the server revokes the session', async () => {
    const app = await renderApp();
    app.server.state.accountsByToken.clear();

    await app.runAction(() => app.sockets.latest.close(4401));

    expect(app.routeName).toBe('SignIn');
  });
});
