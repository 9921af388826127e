import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import '@/i18n';

import { Transcript } from './Transcript';

test('scrolls to a pending question without an animation that could outlast its reply', async () => {
  await render(
    <Transcript header={null} exchanges={[]} pendingQuestion="Why?" canAsk onAsk={jest.fn()} />,
  );
  const measuredViews = screen.container.queryAll((element) => element.props.onLayout);

  for (const view of measuredViews) {
    await fireEvent(view, 'layout', { nativeEvent: { layout: { y: 900, height: 480 } } });
  }

  const scrollCalls = jest.mocked(ScrollView.prototype.scrollTo).mock.calls;
  expect(scrollCalls).toEqual([[{ y: 900, animated: false }]]);
});
