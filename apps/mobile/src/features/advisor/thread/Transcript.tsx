import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

import { useReducedMotion } from '@/components';
import { borderWidths, colors, spacing } from '@/theme';

import { PendingReply } from '../reply/PendingReply';
import { Reply } from '../reply/Reply';
import type { MessagePair } from './groupExchanges';
import { QuestionBubble } from './QuestionBubble';

const PENDING_KEY_PREFIX = 'after:';

interface TranscriptProps {
  header: ReactNode;
  exchanges: MessagePair[];
  pendingQuestion: string | null;
  canAsk: boolean;
  onAsk: (question: string) => void;
}

/** Scrolls to the start of the newest exchange, so that a reply is read from its first line. */
export function Transcript(props: TranscriptProps): ReactElement {
  const { header, exchanges, pendingQuestion, canAsk, onAsk } = props;
  const scrollRef = useRef<ScrollViewInstance>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [anchor, setAnchor] = useState<{ key: string; y: number } | null>(null);
  const pendingKey = `${PENDING_KEY_PREFIX}${exchanges.at(-1)?.reply.id}`;
  const newestKey = pendingQuestion === null ? exchanges.at(-1)?.reply.id : pendingKey;
  const isMeasured = viewportHeight > 0;

  useEffect(() => {
    if (!anchor || !isMeasured) return;
    const animated = anchor.key.startsWith(PENDING_KEY_PREFIX) && !isMotionReduced;
    scrollRef.current?.scrollTo({ y: anchor.y, animated });
  }, [anchor, isMeasured, isMotionReduced]);

  /** The newest exchange fills the viewport, so that its start can reach the top. */
  function getExchangeProps(key: string): ViewProps {
    if (key !== newestKey) return { style: styles.exchange };
    return {
      style: [styles.exchange, { minHeight: viewportHeight }],
      onLayout({ nativeEvent: { layout } }) {
        // A reply is scrolled to once; a pending question also when Retry shows it again.
        if (anchor?.key !== key || key === pendingKey) setAnchor({ key, y: layout.y });
      },
    };
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
      style={styles.transcript}
      contentContainerStyle={styles.content}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View collapsable={false} style={header ? styles.header : null}>
        {header}
      </View>
      {exchanges.map(({ question, reply }) => (
        <View key={reply.id} collapsable={false} {...getExchangeProps(reply.id)}>
          {question && <QuestionBubble text={question.text} />}
          <Reply message={reply} canAsk={canAsk} onAsk={onAsk} />
        </View>
      ))}
      {pendingQuestion !== null && (
        <View key={pendingKey} collapsable={false} {...getExchangeProps(pendingKey)}>
          <QuestionBubble text={pendingQuestion} />
          <PendingReply />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  transcript: { borderTopWidth: borderWidths.hairline, borderTopColor: colors.cardOutline },
  content: { paddingHorizontal: spacing.gutter },
  header: { paddingTop: spacing.md },
  exchange: { gap: spacing.lg, paddingVertical: spacing.md },
});
