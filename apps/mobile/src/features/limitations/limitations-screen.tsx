import { listEligibleDrills } from '@golf/domain/drills';
import { formatCount, toCalendarDate } from '@golf/domain/primitives';
import {
  deleteLimitation,
  endLimitation,
  getActiveLimitations,
  limitationType,
  saveLimitation,
  type Limitation,
} from '@golf/domain/profile';
import { BODY_AREA_LABELS, type BodyArea } from '@golf/domain/skills';
import { orderBy } from 'es-toolkit/array/orderBy';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocuments, useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
  useToast,
} from '../../ui/index.ts';
import { formatDay } from '../practice/format-day.ts';
import { useProfile } from '../profile/use-profile.ts';
import { AddLimitationSheet } from './add-limitation-sheet.tsx';
import { BodyDiagram } from './body-diagram.tsx';
import { SeverityPicker } from './severity-picker.tsx';

interface LimitationProps {
  limitation: Limitation;
  today: string;
}

function DeleteButton({ limitation: { id, area } }: Pick<LimitationProps, 'limitation'>): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={`Delete ${area} injury`} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete this injury?"
        message="It leaves your history and no longer affects your plans."
        confirmLabel="Delete injury"
        onConfirm={() => enqueueMutation(deleteLimitation, { id })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ActiveLimitationCard({ limitation, today }: LimitationProps): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const { id, area, startedOn } = limitation;

  function markRecovered(): void {
    // After travelling west, `today` can be earlier than `startedOn`.
    if (!enqueueMutation(endLimitation, { id, endedOn: today < startedOn ? startedOn : today })) return;
    showToast({
      message: `Good to hear your ${area} is better.`,
      action: { label: 'Undo', onPress: () => enqueueMutation(saveLimitation, limitation) },
    });
  }

  return (
    <Card>
      <Row>
        <Column flex={1}>
          <Text role="heading" variant="subheading">
            {BODY_AREA_LABELS[area]}
          </Text>
          <Text variant="caption" color="textMuted">
            Started: {formatDay(startedOn, today)}
          </Text>
        </Column>
        <DeleteButton limitation={limitation} />
      </Row>
      <SeverityPicker
        label={`${BODY_AREA_LABELS[area]} severity`}
        value={limitation.severity}
        onChange={(severity) => enqueueMutation(saveLimitation, { ...limitation, severity })}
      />
      <Button
        variant="secondary"
        size="small"
        icon={Check}
        label={`My ${area} is better`}
        onPress={markRecovered}
      />
    </Card>
  );
}

export function LimitationsScreen(): ReactNode {
  const { level } = useProfile();
  const showToast = useToast();
  const today = toCalendarDate(useNow());
  const limitations = orderBy(useDocuments(limitationType), ['startedOn', 'area'], ['desc', 'asc']);
  const [newArea, setNewArea] = useState<BodyArea | null>(null);
  const activeLimitations = getActiveLimitations(limitations);
  const activeAreas = activeLimitations.map(({ area }) => area);
  const hasInjury = activeLimitations.length > 0;
  const drillCount = listEligibleDrills({ level, limitations: activeLimitations }).length;

  function selectArea(area: BodyArea): void {
    if (activeAreas.includes(area)) showToast({ message: `Your ${area} is already logged above.` });
    else setNewArea(area);
  }

  return (
    <Screen header={<ScreenHeader title="Injuries" />} contentKey={activeAreas.join()}>
      <Column gap={4}>
        <Text role="heading" variant="title">
          {hasInjury ? 'Working around it' : 'Anything sore?'}
        </Text>
        <Text color="textMuted">
          {hasInjury
            ? `You still have ${formatCount(drillCount, 'drill')} to choose from.`
            : 'Tap where it hurts, and every plan will work around it.'}
        </Text>
      </Column>
      {activeLimitations.map((limitation) => (
        <ActiveLimitationCard key={limitation.id} limitation={limitation} today={today} />
      ))}
      {hasInjury && <SectionHeader title="Anywhere else?" />}
      <BodyDiagram role="button" selectedAreas={activeAreas} onPressArea={selectArea} />
      {limitations.length > activeLimitations.length && (
        <>
          <SectionHeader title="Recovered" />
          <ListCard>
            {limitations.map(
              (limitation) =>
                limitation.endedOn !== null && (
                  <ListRow
                    key={limitation.id}
                    title={BODY_AREA_LABELS[limitation.area]}
                    subtitle={`${formatDay(limitation.startedOn, today)} – ${formatDay(limitation.endedOn, today)}`}
                    trailing={<DeleteButton limitation={limitation} />}
                  />
                ),
            )}
          </ListCard>
        </>
      )}
      <Text variant="caption" color="textMuted" align="center">
        Other players never see this. It isn’t medical advice: see a clinician about pain that is sharp,
        spreads or lasts.
      </Text>
      {newArea && <AddLimitationSheet area={newArea} onClose={() => setNewArea(null)} />}
    </Screen>
  );
}
