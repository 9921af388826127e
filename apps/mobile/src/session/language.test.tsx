import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';
import { takePhoto } from '@/testing/userActions';

test('a change applies to the tab labels at once and reaches the server', async () => {
  const app = await renderApp();

  await app.runAction(() => app.session.setLanguage('sw'));

  expect(screen.getByLabelText('Maktaba')).toBeVisible();
  expect(app.account.profile.language).toBe('sw');
});

test('a change made offline survives a restart and precedes the next request', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await takePhoto(app);
  await app.runAction(() => app.session.setLanguage('fr'));
  await app.restart();
  app.network.requests.length = 0;

  await app.setOnline(true);

  expect(app.network.requests[0]).toMatchObject({ name: 'PATCH /me', body: { language: 'fr' } });
  expect(app.network.listRequests('PATCH /me')).toHaveLength(1);
});

test('a refused change does not block other requests', async () => {
  const app = await renderApp();
  app.network.refuseNext('PATCH /me', 429, 'rate_limited');
  app.network.requests.length = 0;

  await app.runAction(() => app.session.setLanguage('pt'));

  expect(app.network.listRequests('GET /me')).toHaveLength(1);
});
