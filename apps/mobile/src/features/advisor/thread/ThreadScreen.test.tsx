import { fireEvent, screen } from '@testing-library/react-native';

import { serveCatalog } from '@/testing/catalogServer';
import { renderApp, type TestApp } from '@/testing/renderApp';
import { installVoice, listUtterances } from '@/testing/speech';
import { openTab, pressButton } from '@/testing/userActions';

import { MORINGA } from '../../../../dev/server/fixtures/catalog';
import { createPlanState } from '../../../../dev/server/fixtures/plans';

const ASK_ROUTE = 'POST /threads/{id}/messages';
const QUESTION = 'Is neem safe?';
const DEMO_REPLY = 'Demo reply.';
const THREAD_LIST = { queryKey: ['advisor', '/threads', 'refresh'] };

const getInput = () => screen.getByLabelText('Your question');

async function openNewThread({ queriesUsed = 0, params = {} } = {}): Promise<TestApp> {
  const app = await renderApp({
    prepare: ({ account }) =>
      (account.profile.planState = createPlanState('trial', { queriesUsed })),
  });
  await app.navigate('Thread', params);
  return app;
}

async function askQuestion(app: TestApp, text = QUESTION): Promise<void> {
  await fireEvent.changeText(getInput(), text);
  await pressButton(app, 'Send');
}

function listSentKeys(app: TestApp) {
  return app.network.listRequests(ASK_ROUTE).map(({ headers }) => headers['idempotency-key']);
}

describe('asking', () => {
  it('answers a first-time user after one tap', async () => {
    const app = await renderApp();
    await openTab(app, 'Advisor');

    await pressButton(app, 'What is moringa used for?');

    expect(screen.getByText(DEMO_REPLY)).toBeVisible();
    expect(screen.getByText('9 questions left')).toBeVisible();
    expect(getInput()).toHaveDisplayValue('');
  });

  it('shows the question and a waiting state until the reply arrives', async () => {
    const app = await openNewThread();
    const releaseResponse = app.network.holdNextResponse(ASK_ROUTE);

    await askQuestion(app);
    expect(screen.getByText(QUESTION)).toBeVisible();
    expect(screen.getByText('Checking the plant guide…')).toBeVisible();

    await app.runAction(releaseResponse);
    expect(screen.queryByText('Checking the plant guide…')).toBeNull();
  });

  it('ends the waiting state when a refresh stores the reply before its response arrives', async () => {
    const app = await openNewThread();
    await askQuestion(app);
    app.network.holdNextResponse(ASK_ROUTE);
    await askQuestion(app, 'Is aloe safe?');

    await app.runAction(() => app.session.state.connection.queryClient.refetchQueries(THREAD_LIST));

    expect(screen.getAllByText(DEMO_REPLY)).toHaveLength(2);
    expect(screen.queryByText('Checking the plant guide…')).toBeNull();
  });

  it('shows the waiting state for a question that repeats the last one', async () => {
    const app = await openNewThread();
    await askQuestion(app);
    app.network.holdNextResponse(ASK_ROUTE);

    await askQuestion(app);

    expect(screen.getByText('Checking the plant guide…')).toBeVisible();
  });

  it('sends a follow-up chip to the same thread and keeps the typed text', async () => {
    const app = await openNewThread();
    await askQuestion(app);
    await fireEvent.changeText(getInput(), 'Unfinished');

    await pressButton(app, 'Sample follow-up 1?');

    expect(app.account.threads).toMatchObject([
      { thread: { lastQuestion: 'Sample follow-up 1?' } },
    ]);
    expect(screen.getByText('8 questions left')).toBeVisible();
    expect(getInput()).toHaveDisplayValue('Unfinished');
  });

  it('stores a reply that arrives after the user went back', async () => {
    const app = await openNewThread();
    const releaseResponse = app.network.holdNextResponse(ASK_ROUTE);
    await askQuestion(app);

    await app.goBack();
    await app.runAction(releaseResponse);
    await openTab(app, 'Advisor');

    expect(screen.getByRole('button', { name: QUESTION })).toBeVisible();
  });

  it('answers on a full disk', async () => {
    const app = await openNewThread();
    app.disk.isFull = true;

    await askQuestion(app);

    expect(screen.getByText(DEMO_REPLY)).toBeVisible();
  });

  it.each([
    ['only spaces', '   ', true],
    ['1,000 characters', '🌿'.repeat(1000), false],
    ['1,001 characters', 'a'.repeat(1001), true],
  ])('sets the Send button for %s', async (_, text, disabled) => {
    await openNewThread();

    await fireEvent.changeText(getInput(), text);

    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  it('disables the input offline and offers Emergency', async () => {
    const app = await openNewThread();

    await app.setOnline(false);

    expect(screen.getByText('Advisor needs a connection')).toBeVisible();
    expect(getInput()).toBeDisabled();
    await fireEvent.press(screen.getByText('Emergency'));
    expect(app.routeName).toBe('Emergency');
  });
});

describe('a reply', () => {
  it('shows its safety notes, credited photo and sources', async () => {
    const app = await openNewThread();

    await askQuestion(app);

    expect(screen.getByText('Sample safety note.')).toBeVisible();
    expect(screen.getByText('Sample disclaimer.')).toBeVisible();
    expect(screen.getByText('Photo: Sample author, CC0')).toBeVisible();
    await pressButton(app, '1 source');
    expect(screen.getByText('Sample source.')).toBeOnTheScreen();
  });

  it('reads its poison banner aloud first', async () => {
    installVoice();
    const plants = [{ ...MORINGA, toxicity: 'poisonous' as const }];
    const app = await renderApp({ prepare: (device) => serveCatalog(device, { plants }) });
    await app.navigate('Thread', { question: QUESTION });

    await pressButton(app, 'Read aloud');

    expect(screen.getByRole('alert')).toHaveTextContent(listUtterances()[0]!, { exact: false });
  });

  it('links to the guide page of its plant', async () => {
    const app = await openNewThread();
    await askQuestion(app);

    await fireEvent.press(screen.getByRole('link', { name: /Moringa/ }));

    expect(app.routeParams).toEqual({ plantId: MORINGA.plantId });
  });
});

describe('a question about a plant', () => {
  const params = { plantName: MORINGA.scientificName, draft: QUESTION };
  const removeLabel = 'Remove Moringa oleifera from this conversation';

  it('is pre-filled and attaches the plant to the thread', async () => {
    const app = await openNewThread({ params });

    await pressButton(app, 'Send');

    expect(app.account.threads[0]?.thread).toMatchObject({
      plantName: params.plantName,
      lastQuestion: QUESTION,
    });
  });

  it.each([
    ['before', [removeLabel, 'Send']],
    ['after', ['Send', removeLabel]],
  ])('loses the plant when its chip is removed %s the first reply', async (_, labels) => {
    const app = await openNewThread({ params });

    for (const label of labels) await pressButton(app, label);

    expect(app.account.threads[0]?.thread.plantName).toBeNull();
    expect(screen.queryByLabelText(removeLabel)).toBeNull();
  });
});

describe('at zero quota', () => {
  it('opens Plans, never shows the message and keeps the draft', async () => {
    const app = await openNewThread({ queriesUsed: 10 });
    const releaseRequest = app.network.holdNextResponse(ASK_ROUTE);

    await askQuestion(app);
    expect(screen.queryByText(QUESTION)).toBeNull();
    await app.runAction(releaseRequest);
    expect([app.routeName, app.routeParams]).toEqual(['Plans', { reachedLimit: 'queries' }]);

    await app.goBack();
    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(getInput()).toHaveDisplayValue(QUESTION);
  });

  it('answers an emergency with a banner that opens Emergency', async () => {
    const app = await openNewThread({ queriesUsed: 10 });
    app.server.state.nextReplyKinds = ['emergency'];

    await askQuestion(app);

    expect(screen.getByRole('alert', { name: /Seek urgent care now\./ })).toBeVisible();
    await pressButton(app, 'Emergency numbers');
    expect(app.routeName).toBe('Emergency');
  });
});

describe('after a failure', () => {
  it.each(['timeout', 'lostResponse', 'captivePortal'] as const)(
    'keeps the draft, and Retry counts once (%s)',
    async (fault) => {
      const app = await openNewThread();
      app.network.failNext(ASK_ROUTE, fault);
      await askQuestion(app);
      expect(getInput()).toHaveDisplayValue(QUESTION);

      await pressButton(app, 'Retry');

      expect(new Set(listSentKeys(app)).size).toBe(1);
      expect(screen.getByText(DEMO_REPLY)).toBeVisible();
      expect(screen.getByText('9 questions left')).toBeVisible();
    },
  );

  it('retries with the same key after a restart', async () => {
    const app = await openNewThread();
    app.network.failNext(ASK_ROUTE, 'lostResponse');
    await askQuestion(app);

    await app.restart();
    await app.navigate('Thread', {});
    await pressButton(app, 'Retry');

    expect(new Set(listSentKeys(app)).size).toBe(1);
    expect(screen.getAllByText(DEMO_REPLY)).toHaveLength(1);
  });

  it('uses a new key for an edited question', async () => {
    const app = await openNewThread();
    app.network.failNext(ASK_ROUTE, 'timeout');
    await askQuestion(app);

    await askQuestion(app, 'Is aloe safe?');

    expect(new Set(listSentKeys(app)).size).toBe(2);
  });
});

it('keeps typed text across Back and a restart', async () => {
  const app = await openNewThread();
  await fireEvent.changeText(getInput(), QUESTION);

  await app.goBack();
  await app.restart();
  await app.navigate('Thread', {});

  expect(getInput()).toHaveDisplayValue(QUESTION);
});
