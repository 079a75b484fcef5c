import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Button, IconButton, Row, type ButtonProps } from '../../ui/index.ts';

export const HOLE_NAVIGATION_HEIGHT = 56;

interface HoleNavigationProps {
  holeIndex: number;
  holeCount: number;
  primaryAction: ButtonProps;
  onSelect(holeIndex: number): void;
}

/** A screen's primary action between the buttons for the previous and the next hole. */
export function HoleNavigation({
  holeIndex,
  holeCount,
  primaryAction,
  onSelect,
}: HoleNavigationProps): ReactNode {
  return (
    <Row gap={8}>
      <IconButton
        icon={ChevronLeft}
        label="Previous hole"
        variant="secondary"
        size={HOLE_NAVIGATION_HEIGHT}
        isDisabled={holeIndex === 0}
        onPress={() => onSelect(holeIndex - 1)}
      />
      <Button {...primaryAction} style={{ flex: 1, paddingHorizontal: 8 }} />
      <IconButton
        icon={ChevronRight}
        label="Next hole"
        variant="secondary"
        size={HOLE_NAVIGATION_HEIGHT}
        isDisabled={holeIndex === holeCount - 1}
        onPress={() => onSelect(holeIndex + 1)}
      />
    </Row>
  );
}
