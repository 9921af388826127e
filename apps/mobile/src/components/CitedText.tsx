import type { ReactElement, ReactNode } from 'react';

import { Text, type TextProps } from './Text';

const CITATION_PATTERN = /((?:\[\d+\])+)/;

export function formatCitations(sourceNumbers: readonly number[]): string {
  return sourceNumbers.map((number) => `[${number}]`).join('');
}

/** Sets "[1][2]" as a small green "[1, 2]", so that no source number is read as an amount. */
export function styleCitations(text: string): ReactNode[] {
  // The no-break space keeps a source number or French punctuation with the word before it.
  return text
    .replace(/ (?=\[\d|[:;?!])/g, '\u00A0')
    .split(CITATION_PATTERN)
    .map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <Text key={index} variant="citation" color="brand">
          {part.replaceAll('][', ',\u00A0')}
        </Text>
      ),
    );
}

interface CitedTextProps extends TextProps {
  children: string;
  sourceNumbers?: readonly number[];
}

export function CitedText({
  children,
  sourceNumbers = [],
  ...textProps
}: CitedTextProps): ReactElement {
  const text = `${children} ${formatCitations(sourceNumbers)}`.trim();
  return <Text {...textProps}>{styleCitations(text)}</Text>;
}
