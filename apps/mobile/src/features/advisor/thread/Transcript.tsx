import { Fragment, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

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
  const [viewportHeight, setViewportHeight] = useState(0);
  const [anchor, setAnchor] = useState<{ key: string; y: number } | null>(null);
  const pendingKey = `${PENDING_KEY_PREFIX}${exchanges.at(-1)?.reply.id}`;
  const newestKey = pendingQuestion === null ? exchanges.at(-1)?.reply.id : pendingKey;
  const isMeasured = viewportHeight > 0;

  useEffect(() => {
    if (!anchor || anchor.key !== newestKey || !isMeasured) return;
    // An animated scroll runs on another thread. If a quick reply interrupts it, its last frames
    // are added to the reply's offset, which hides the urgent-care banner.
    scrollRef.current?.scrollTo({ y: anchor.y, animated: false });
  }, [anchor, newestKey, isMeasured]);

  function handleMarkerLayout(key: string, y: number): void {
    // A reply is scrolled to once; a pending question also when Retry shows it again.
    if (anchor?.key !== key || key === pendingKey) setAnchor({ key, y });
  }

  /**
   * The newest exchange fills the viewport, so that its start can reach the top. The marker mounts
   * when an exchange becomes the newest, and so reports its position even if nothing has moved.
   */
  function renderExchange(key: string, content: ReactNode): ReactElement {
    const isNewest = key === newestKey;
    return (
      <Fragment key={key}>
        {isNewest && (
          <View onLayout={(event) => handleMarkerLayout(key, event.nativeEvent.layout.y)} />
        )}
        <View
          collapsable={false}
          style={[styles.exchange, isNewest && { minHeight: viewportHeight }]}
        >
          {content}
        </View>
      </Fragment>
    );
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
      {exchanges.map(({ question, reply }) =>
        renderExchange(
          reply.id,
          <>
            {question && <QuestionBubble text={question.text} />}
            <Reply message={reply} canAsk={canAsk} onAsk={onAsk} />
          </>,
        ),
      )}
      {pendingQuestion !== null &&
        renderExchange(
          pendingKey,
          <>
            <QuestionBubble text={pendingQuestion} />
            <PendingReply />
          </>,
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
