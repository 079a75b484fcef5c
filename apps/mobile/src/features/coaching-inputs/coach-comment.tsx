import type { ReactNode } from 'react';

import { CoachAvatar, Column, Row, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

interface CoachCommentProps {
  title: string;
  message: string;
  trailing?: ReactNode;
}

/** The heading of what the coach found in a note. */
export function CoachComment({ title, message, trailing }: CoachCommentProps): ReactNode {
  return (
    <Row style={{ marginTop: 6 }}>
      <CoachAvatar coachStyle={useProfile().coachStyle} size={44} />
      <Column flex={1}>
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.25}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
