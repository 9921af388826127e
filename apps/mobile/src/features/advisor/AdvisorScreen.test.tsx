import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type TestApp } from '@/testing/renderApp';
import type { TestDevice } from '@/testing/TestDevice';
import { openTab, pressButton } from '@/testing/userActions';

import { CASTOR } from '../../../dev/server/fixtures/catalog';
import { createPlanState } from '../../../dev/server/fixtures/plans';
import { addExchange, addThread } from '../../../dev/server/routes/advisor';

const MESSAGES_ROUTE = 'GET /threads/{id}/messages';
const TITLE = 'Thread 1, question 1';

async function openAdvisor({
  threadCount = 1,
  questionCount = 1,
  prepare = (_: TestDevice) => {},
} = {}): Promise<TestApp> {
  const app = await renderApp({
    prepare(device) {
      const { account } = device;
      account.profile.planState = createPlanState('practitioner');
      for (let threadNumber = 1; threadNumber <= threadCount; threadNumber++) {
        const thread = addThread(account);
        for (let number = 1; number <= questionCount; number++) {
          addExchange(account, thread, `Thread ${threadNumber}, question ${number}`);
        }
      }
      prepare(device);
    },
  });
  await openTab(app, 'Advisor');
  return app;
}

const listMessageFiles = (app: TestApp) =>
  [...app.disk.files.keys()].filter((path) => path.includes('advisor/messages'));

async function chooseMenuAction(app: TestApp, action: string): Promise<void> {
  await pressButton(app, `Options for ${TITLE}`);
  await pressButton(app, action);
}

describe('the phone’s copy', () => {
  it('is restored on a new phone and opens offline after a restart', async () => {
    const app = await openAdvisor();

    await app.setOnline(false);
    await app.restart();
    await openTab(app, 'Advisor');
    await pressButton(app, TITLE);

    expect(screen.getByText('Sample safety note.')).toBeVisible();
  });

  it('is not downloaded again while it is current', async () => {
    const app = await openAdvisor();

    await app.restart();
    await openTab(app, 'Advisor');
    await pressButton(app, TITLE);

    expect(app.network.listRequests(MESSAGES_ROUTE)).toHaveLength(1);
  });

  it('gains the messages that another phone added', async () => {
    const app = await openAdvisor();
    addExchange(app.account, app.account.threads[0]!, 'From another phone');

    await app.restart();
    await openTab(app, 'Advisor');
    await pressButton(app, TITLE);

    expect(screen.getByText('From another phone')).toBeVisible();
  });

  it('loses a thread that another phone deleted', async () => {
    const app = await openAdvisor();
    app.account.threads = [];

    await app.restart();

    expect(listMessageFiles(app)).toEqual([]);
  });

  it('is downloaded again when its file is corrupt', async () => {
    const app = await openAdvisor();
    await app.disk.fileStorage.writeFile(listMessageFiles(app)[0]!, '{"version":1,"da');

    await app.restart();
    await openTab(app, 'Advisor');
    await pressButton(app, TITLE);

    expect(screen.getByText('Sample safety note.')).toBeVisible();
  });
});

describe('paging', () => {
  it('downloads earlier messages on request', async () => {
    const app = await openAdvisor({ questionCount: 12 });
    await pressButton(app, TITLE);
    expect(screen.queryByText('Thread 1, question 2')).toBeNull();

    await pressButton(app, 'Earlier messages');
    await pressButton(app, 'Earlier messages');

    expect(screen.getByText('Thread 1, question 2')).toBeVisible();
    expect(screen.queryByText('Earlier messages')).toBeNull();
  });

  it('downloads older threads on request', async () => {
    const app = await openAdvisor({ threadCount: 21 });

    await pressButton(app, 'Older conversations');

    expect(app.network.listRequests('GET /threads').at(-1)?.query).toEqual({ cursor: '20' });
    expect(screen.queryByText('Older conversations')).toBeNull();
  });
});

describe('the thread menu', () => {
  it('renames a thread', async () => {
    const app = await openAdvisor();
    await chooseMenuAction(app, 'Rename');

    await fireEvent.changeText(screen.getByLabelText('Name'), ' Cough ');
    await pressButton(app, 'Save');

    expect(screen.getByRole('button', { name: 'Cough' })).toBeVisible();
    expect(app.account.threads[0]?.thread.title).toBe('Cough');
  });

  it('keeps the typed name when renaming fails', async () => {
    const app = await openAdvisor();
    app.network.failNext('PATCH /threads/{id}', 'unreachable');
    await chooseMenuAction(app, 'Rename');

    await fireEvent.changeText(screen.getByLabelText('Name'), 'Cough');
    await pressButton(app, 'Save');

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cough');
  });

  it('deletes an open thread from the server and the phone', async () => {
    const app = await openAdvisor();
    await pressButton(app, TITLE);

    for (const label of ['More options', 'Delete', 'Delete']) await pressButton(app, label);

    expect(app.routeName).toBe('Advisor');
    expect(app.account.threads).toEqual([]);
    expect(listMessageFiles(app)).toEqual([]);
  });

  it('does not let a late list response bring a deleted thread back', async () => {
    const app = await openAdvisor();
    const releaseResponse = app.network.holdNextResponse('GET /threads');
    await app.restart();
    await openTab(app, 'Advisor');

    await chooseMenuAction(app, 'Delete');
    await pressButton(app, 'Delete');
    await app.runAction(releaseResponse);

    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

it('leads a reply about a poisonous plant with an alert', async () => {
  const app = await openAdvisor({
    prepare({ account }) {
      account.threads[0]!.messages[0]!.scientificNames = [CASTOR.scientificName];
    },
  });

  await pressButton(app, TITLE);

  expect(screen.getByRole('alert', { name: /Poisonous: Castor/ })).toBeVisible();
});

it('offers Retry when the list has never loaded', async () => {
  const app = await openAdvisor({ prepare: ({ network }) => void (network.fault = 'timeout') });
  app.network.fault = null;

  await pressButton(app, 'Retry');

  expect(screen.getByText(TITLE)).toBeVisible();
});
