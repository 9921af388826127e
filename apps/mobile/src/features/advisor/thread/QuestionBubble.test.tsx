import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import '@/i18n';

import { QuestionBubble } from './QuestionBubble';

test.each([
  [150, 1, false],
  [200, 1, true],
  [150, 2, true],
])('%d characters at font scale %d are collapsed: %s', async (length, fontScale, isCollapsed) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 640, scale: 2, fontScale });

  await render(<QuestionBubble text={'a'.repeat(length)} />);

  expect(screen.queryByText('Show all') !== null).toBe(isCollapsed);
});
