import type { ChatEvidence, ChatMessage } from '@golf/domain/coach';
import { findDrill } from '@golf/domain/drills';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { Badge, Button, Chip, Column, ListCard, Row } from '../../ui/index.ts';
import { StrokesLostChart } from '../diagnosis/strokes-lost-chart.tsx';
import { DrillRow } from '../drills/drill-row.tsx';
import { PlanCard } from '../practice/plan-card.tsx';
import { CoachText } from './coach-text.tsx';
import { FiguresCard } from './figures-card.tsx';
import { PlanActions } from './plan-actions.tsx';

const EVIDENCE_ICONS: Record<ChatEvidence['kind'], LucideIcon> = {
  rounds: Flag,
  swing: Video,
  note: NotebookPen,
  injury: HeartPulse,
  vitality: Activity,
  handicap: Gauge,
};

interface CoachReplyProps {
  reply: ChatMessage;
  hasPlanActions: boolean;
  /** Given only for the latest reply, the one that a follow-up refers to. */
  onAsk?(text: string): void;
}

export function CoachReply({ reply, hasPlanActions, onAsk }: CoachReplyProps): ReactNode {
  const {
    evidence = [],
    figures = [],
    drillIds = [],
    suggestions = [],
    strokesLost,
    plan,
    link,
  } = reply.attachments;
  const drills = drillIds.flatMap((drillId) => findDrill(drillId) ?? []);
  return (
    <Column gap={12}>
      <CoachText text={reply.text} />
      {strokesLost && (
        <StrokesLostChart title="Where your shots go" caption="a round" strokesLost={strokesLost} />
      )}
      {figures.length > 0 && <FiguresCard figures={figures} />}
      {evidence.length > 0 && (
        <Row canWrap gap={6}>
          {evidence.map(({ kind, label }) => (
            <Badge key={label} icon={EVIDENCE_ICONS[kind]} label={label} />
          ))}
        </Row>
      )}
      {plan && (
        <PlanCard plan={plan} hasAiNotice={false}>
          {hasPlanActions && <PlanActions messageId={reply.id} plan={plan} onAsk={onAsk} />}
        </PlanCard>
      )}
      {drills.length > 0 && (
        <ListCard>
          {drills.map((drill) => (
            <DrillRow key={drill.id} drill={drill} onPress={() => router.push(`/drills/${drill.id}`)} />
          ))}
        </ListCard>
      )}
      {link && (
        <Button
          variant="secondary"
          size="small"
          label={link.label}
          trailingIcon={ArrowRight}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => router.navigate(link.path)}
        />
      )}
      {onAsk && suggestions.length > 0 && (
        <Row canWrap gap={8} justify="flex-end">
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onAsk(suggestion)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
