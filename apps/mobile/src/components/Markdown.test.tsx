import { render, screen } from '@testing-library/react-native';

import { fonts } from '@/theme';

import { Markdown } from './Markdown';

test.each([
  ['an image', '![leaf](https://example.test/leaf.png)'],
  ['a link', '[leaf](https://example.test)'],
  ['an autolink', '<https://example.test>'],
  ['HTML', '<img src="https://example.test/leaf.png">'],
])('%s stays literal text', async (_description, markdown) => {
  await render(<Markdown>{markdown}</Markdown>);

  expect(screen.getByText(markdown)).toBeOnTheScreen();
});

test('bold text in a list uses the bold font file', async () => {
  await render(<Markdown>{'- **Leaf:** boil it.'}</Markdown>);

  expect(screen.getByText('Leaf:')).toHaveStyle({ fontFamily: fonts.extraBold });
});

test('source numbers are set apart from an amount', async () => {
  await render(<Markdown>{'Take 2 g. [1][3]'}</Markdown>);

  expect(screen.getByText('[1, 3]')).toHaveStyle({ fontSize: 12 });
});
