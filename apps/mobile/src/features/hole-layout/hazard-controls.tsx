import { convertDistance, formatDistance, roundDistance } from '@golf/domain/primitives';
import {
  canCrossHole,
  createDefaultHazard,
  getHazardRange,
  HAZARD_KINDS,
  HAZARD_LABELS,
  MAX_HAZARD_COUNT,
  moveHazardEdge,
  type Hazard,
  type HazardKind,
} from '@golf/domain/strategy';
import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Fence from 'lucide-react-native/icons/fence';
import Plus from 'lucide-react-native/icons/plus';
import Shell from 'lucide-react-native/icons/shell';
import Trees from 'lucide-react-native/icons/trees';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import {
  Card,
  Column,
  createThemedStyles,
  Icon,
  IconButton,
  IconTile,
  RADIUS,
  Row,
  SegmentedControl,
  Stepper,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import type { LayoutControlProps } from './shape-controls.tsx';

export const HAZARD_ICONS: Record<HazardKind, LucideIcon> = {
  water: Droplets,
  bunker: Shell,
  trees: Trees,
  outOfBounds: Fence,
};
const SIDE_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'across', label: 'Across' },
  { value: 'right', label: 'Right' },
] as const;
const EDGE_LABELS = { start: 'Starts at', end: 'Ends at' };
const DISTANCE_STEP = 10;

interface HazardEditorProps {
  hazard: Hazard;
  lengthYards: number;
  onChange(hazard: Hazard): void;
}

function HazardEditor({ hazard, lengthYards, onChange }: HazardEditorProps): ReactNode {
  const { distanceUnit } = useProfile();
  const teeRange = getHazardRange(hazard, lengthYards);
  return (
    <>
      <SegmentedControl
        label="Side"
        options={SIDE_OPTIONS.filter(({ value }) => value !== 'across' || canCrossHole(hazard.kind))}
        value={hazard.side}
        onChange={(side) => onChange({ ...hazard, side })}
      />
      {(['start', 'end'] as const).map((edge) => (
        <Row key={edge} justify="space-between">
          <Column flex={1}>
            <Text variant="bodyStrong">{EDGE_LABELS[edge]}</Text>
            <Text variant="caption" color="textMuted">
              {distanceUnit} from the tee
            </Text>
          </Column>
          <Stepper
            label={`${edge} distance`}
            value={roundDistance(teeRange[edge], distanceUnit)}
            minimum={0}
            maximum={roundDistance(lengthYards, distanceUnit)}
            step={DISTANCE_STEP}
            onChange={(distance) =>
              onChange(
                moveHazardEdge(hazard, lengthYards, edge, convertDistance(distance, distanceUnit, 'yards')),
              )
            }
          />
        </Row>
      ))}
    </>
  );
}

/** Adds and edits the trouble between tee and green. One hazard is open at a time. */
export function HazardControls({
  hole: {
    lengthYards,
    layout: { hazards },
  },
  onChange,
}: LayoutControlProps): ReactNode {
  const { distanceUnit } = useProfile();
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function addHazard(kind: HazardKind): void {
    onChange({ hazards: [createDefaultHazard(kind, lengthYards, hazards), ...hazards] });
    setOpenIndex(0);
  }

  function removeHazard(hazard: Hazard): void {
    onChange({ hazards: hazards.filter((other) => other !== hazard) });
    setOpenIndex(null);
  }

  return (
    <>
      {hazards.length < MAX_HAZARD_COUNT && (
        <Row gap={6} align="stretch">
          {HAZARD_KINDS.map((kind) => (
            <Touchable
              key={kind}
              aria-label={`Add ${HAZARD_LABELS[kind].toLowerCase()}`}
              hasHaptic
              style={styles.addTile}
              onPress={() => addHazard(kind)}
            >
              <Row gap={2}>
                <Icon icon={Plus} size={13} color="primary" />
                <Icon icon={HAZARD_ICONS[kind]} color="primary" />
              </Row>
              <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.1}>
                {HAZARD_LABELS[kind]}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      {hazards.length === 0 && (
        <Text variant="caption" color="textMuted">
          Add only the trouble you know is there. For a forced carry, add water and choose Across.
        </Text>
      )}
      {hazards.map((hazard, index) => {
        const title = `${HAZARD_LABELS[hazard.kind]} ${hazard.side}`;
        const { start, end } = getHazardRange(hazard, lengthYards);
        const isOpen = index === openIndex;
        return (
          <Card key={index} gap={8} style={{ padding: 12 }}>
            <Row>
              <Touchable
                aria-expanded={isOpen}
                style={{ flex: 1 }}
                onPress={() => setOpenIndex(isOpen ? null : index)}
              >
                <Row>
                  <IconTile icon={HAZARD_ICONS[hazard.kind]} />
                  <Column flex={1}>
                    <Text variant="bodyStrong">{title}</Text>
                    <Text variant="caption" color="textMuted">
                      {formatDistance(start, distanceUnit)} to {formatDistance(end, distanceUnit)}
                    </Text>
                  </Column>
                </Row>
              </Touchable>
              <IconButton
                icon={X}
                variant="secondary"
                label={`Remove ${title.toLowerCase()}`}
                onPress={() => removeHazard(hazard)}
              />
            </Row>
            {isOpen && (
              <HazardEditor
                hazard={hazard}
                lengthYards={lengthYards}
                onChange={(changedHazard) =>
                  onChange({ hazards: hazards.map((other) => (other === hazard ? changedHazard : other)) })
                }
              />
            )}
          </Card>
        );
      })}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  addTile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
}));
