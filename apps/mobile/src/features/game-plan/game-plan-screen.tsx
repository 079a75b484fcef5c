import {
  findAccountPlayer,
  getPlayerTeeSet,
  isHoleScored,
  roundType,
  type Player,
  type Round,
} from '@golf/domain/rounds';
import { isPlanOutdated, type GamePlan } from '@golf/domain/strategy';
import { router, useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useDocument } from '../../sync/hooks.ts';
import {
  Button,
  EmptyState,
  navigateBack,
  NotFoundScreen,
  Notice,
  Screen,
  ScreenHeader,
  type ButtonProps,
} from '../../ui/index.ts';
import { BagSetupScreen } from '../bag/bag-setup-screen.tsx';
import { useBag } from '../bag/use-bag.ts';
import { openLayoutEditor, useCourseLayout } from '../hole-layout/use-course-layout.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { AdviceRuleNotice } from './advice-rule-notice.tsx';
import { FirstPlan } from './first-plan.tsx';
import { HolePager } from './hole-pager.tsx';
import { PlanOverview } from './plan-overview.tsx';
import { RegenerateSheet } from './regenerate-sheet.tsx';
import { useGamePlan } from './use-game-plan.ts';

const TITLE = 'Game plan';

interface RoundProps {
  round: Round;
  player: Player;
}

function hasPlayStarted({ round, player }: RoundProps): boolean {
  return round.scores.some((score) => score.playerId === player.id && isHoleScored(score));
}

function getPrimaryAction(props: RoundProps): ButtonProps {
  if (props.player.status !== 'live') return { label: 'Done', onPress: navigateBack };
  return {
    label: hasPlayStarted(props) ? 'Back to round' : 'Start round',
    onPress: () => router.dismissTo(`/rounds/${props.round.id}`),
  };
}

interface PlanFrameProps extends RoundProps {
  children: ReactNode;
  /** Defaults to a secondary button that leaves for the round. */
  footer?: ReactNode;
}

function PlanFrame({ children, footer, ...props }: PlanFrameProps): ReactNode {
  const { round, player } = props;
  return (
    <Screen
      header={
        <ScreenHeader
          title={TITLE}
          subtitle={`${round.course.name} · ${getPlayerTeeSet(round, player).name} tees`}
        />
      }
      footer={footer ?? <Button variant="secondary" {...getPrimaryAction(props)} />}
    >
      {children}
    </Screen>
  );
}

function SavedPlan({ gamePlan, ...props }: RoundProps & { gamePlan: GamePlan }): ReactNode {
  const { round, player } = props;
  const { courseCardId } = round;
  const requestedIndex = Number(useLocalSearchParams<{ playOrderIndex?: string }>().playOrderIndex);
  const linkedIndex = gamePlan.holes[requestedIndex] ? requestedIndex : null;
  const [openIndex, setOpenIndex] = useState(linkedIndex);
  const [isRegenerating, setIsRegenerating] = useState(false);
  const requireMembership = useRequireMembership();
  const bag = useBag();
  const courseLayout = useCourseLayout(courseCardId);
  const isLive = player.status === 'live';

  const openRegeneration = (): void => requireMembership(() => setIsRegenerating(true));
  const layoutLink =
    courseCardId === null ? undefined : { courseCardId, teeSetId: player.teeSetId, roundId: round.id };
  const outdatedNotice = isLive && bag && isPlanOutdated(gamePlan, bag.clubs, courseLayout) && (
    <Notice
      tone="positive"
      icon={RefreshCw}
      message="Your bag or a hole layout has changed."
      action={{ label: 'Update', onPress: openRegeneration }}
    />
  );
  return (
    <>
      {openIndex === null ? (
        <PlanFrame {...props} footer={<Button {...getPrimaryAction(props)} />}>
          {outdatedNotice}
          {isLive && hasPlayStarted(props) && <AdviceRuleNotice />}
          <PlanOverview
            gamePlan={gamePlan}
            onSelectHole={setOpenIndex}
            onRegenerate={isLive ? openRegeneration : undefined}
            layoutLink={layoutLink}
          />
        </PlanFrame>
      ) : (
        <HolePager
          holes={gamePlan.holes}
          initialIndex={openIndex}
          primaryAction={getPrimaryAction(props)}
          notice={outdatedNotice}
          onEditLayout={layoutLink && ((holeNumber) => openLayoutEditor({ ...layoutLink, holeNumber }))}
          onShowOverview={() => setOpenIndex(null)}
        />
      )}
      {isRegenerating && (
        <RegenerateSheet
          gamePlan={gamePlan}
          hasPlayStarted={hasPlayStarted(props)}
          onClose={() => setIsRegenerating(false)}
        />
      )}
    </>
  );
}

function RoundPlan(props: RoundProps): ReactNode {
  const gamePlan = useGamePlan(props.round.id);
  const bag = useBag();
  const [isPlanRequested, setIsPlanRequested] = useState(!hasPlayStarted(props));
  if (gamePlan) return <SavedPlan {...props} gamePlan={gamePlan} />;
  if (props.player.status !== 'live') {
    return (
      <PlanFrame {...props}>
        <EmptyState
          illustration="scorecard"
          title="This round had no plan"
          message="Ask for a game plan when you set up your next round."
        />
      </PlanFrame>
    );
  }
  if (!bag)
    return (
      <BagSetupScreen
        title={TITLE}
        secondaryAction={{ ...getPrimaryAction(props), label: 'Play without a plan' }}
      />
    );
  if (!isPlanRequested) {
    const footer = (
      <>
        <Button label="Make a plan" onPress={() => setIsPlanRequested(true)} />
        <Button variant="link" {...getPrimaryAction(props)} />
      </>
    );
    return (
      <PlanFrame {...props} footer={footer}>
        <AdviceRuleNotice />
        <EmptyState
          illustration="green"
          title="No plan yet"
          message="Get a club, an aim line and a target for every hole."
        />
      </PlanFrame>
    );
  }
  return (
    <PlanFrame {...props}>
      <FirstPlan {...props} />
    </PlanFrame>
  );
}

export function GamePlanScreen(): ReactNode {
  const { userId } = useAccount();
  const round = useDocument(roundType, useLocalSearchParams<{ roundId: string }>().roundId);
  const player = round && findAccountPlayer(round, userId);
  return round && player ? <RoundPlan round={round} player={player} /> : <NotFoundScreen />;
}
