import type { ReactNode } from 'react';
import { StyleSheet, Text as InlineText } from 'react-native';

import { Column, FONT_FAMILIES, Row, Text } from '../../ui/index.ts';

const HEADING_LINE = /^\*\*([^*]+[^*.])\*\*$/;
const LIST_MARKER = '- ';

function EmphasizedText({ text }: { text: string }): ReactNode {
  return (
    <Text selectable>
      {text.split('**').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <InlineText key={index} style={styles.emphasis}>
            {part}
          </InlineText>
        ),
      )}
    </Text>
  );
}

function TextLine({ line }: { line: string }): ReactNode {
  const heading = HEADING_LINE.exec(line)?.[1];
  if (heading)
    return (
      <Text variant="overline" color="positive">
        {heading}
      </Text>
    );
  if (!line.startsWith(LIST_MARKER)) return <EmphasizedText text={line} />;
  return (
    <Row align="flex-start" gap={8}>
      <Text aria-hidden color="positive" style={styles.bullet}>
        •
      </Text>
      <EmphasizedText text={line.slice(LIST_MARKER.length)} />
    </Row>
  );
}

/** Shows the paragraphs, headings, lists and emphasis of a coach's `text`. Anything else stays plain text. */
export function CoachText({ text }: { text: string }): ReactNode {
  return (
    <Column gap={14}>
      {text.split(/\n{2,}/).map((paragraph, paragraphIndex) => (
        <Column key={paragraphIndex} gap={4}>
          {paragraph.split('\n').map((line, lineIndex) => (
            <TextLine key={lineIndex} line={line} />
          ))}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  emphasis: { fontFamily: FONT_FAMILIES.bold },
  bullet: { flexShrink: 0 },
});
