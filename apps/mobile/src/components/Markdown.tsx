import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MarkdownDisplay, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { colors, fonts, spacing, typography } from '@/theme';

import { styleCitations } from './CitedText';

// An allowlist: images, links, HTML and code stay literal text, so nothing is fetched or opened.
const parser = MarkdownIt('zero').enable([
  'heading',
  'list',
  'emphasis',
  'escape',
  'entity',
  'newline',
]);

const rules: RenderRules = {
  text: (node, _children, _parents, _styles, inheritedStyle) => (
    <Text key={node.key} style={inheritedStyle}>
      {styleCitations(node.content)}
    </Text>
  ),
};

export const Markdown = memo(function Markdown({ children }: { children: string }): ReactElement {
  return (
    <View>
      <MarkdownDisplay markdownit={parser} rules={rules} style={markdownStyles}>
        {children}
      </MarkdownDisplay>
    </View>
  );
});

const heading = { ...typography.heading, color: colors.brand };
const list = { gap: spacing.sm };
const listMarker = { marginLeft: 0, marginRight: spacing.sm, fontFamily: fonts.extraBold };

const markdownStyles = StyleSheet.create({
  body: { ...typography.body, color: colors.text, gap: spacing.sm },
  paragraph: { marginTop: 0, marginBottom: 0 },
  heading1: heading,
  heading2: heading,
  heading3: heading,
  heading4: heading,
  // The weight and slant come from the font file; Android falls back to the system font otherwise.
  strong: { fontFamily: fonts.extraBold, fontWeight: 'normal' },
  em: { fontFamily: fonts.italic, fontStyle: 'normal' },
  bullet_list: list,
  ordered_list: list,
  bullet_list_icon: listMarker,
  ordered_list_icon: listMarker,
});
