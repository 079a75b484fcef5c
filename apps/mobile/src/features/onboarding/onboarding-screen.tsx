import { getItemAt, toCalendarDate } from '@golf/domain/primitives';
import { createProfile, displayNameSchema, saveLimitation, type ProfileSettings } from '@golf/domain/profile';
import { BODY_AREAS } from '@golf/domain/skills';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  Column,
  HeaderBar,
  IconButton,
  ProgressBar,
  Screen,
  SectionHeader,
  Text,
  TextField,
  useAndroidBack,
  useIsShortWindow,
} from '../../ui/index.ts';
import { useSession } from '../auth/session.tsx';
import { LevelPicker } from '../profile/level-picker.tsx';
import { PlayerCard } from '../profile/player-card.tsx';
import {
  CoachStylePicker,
  DistanceUnitPicker,
  HandednessPicker,
  PracticeLocationPicker,
  PracticeMinutesPicker,
} from '../profile/profile-pickers.tsx';
import { InjuryStep, type SeveritiesByArea } from './injury-step.tsx';

const STEPS = [
  {
    name: 'name',
    title: 'What should we call you?',
    subtitle: 'It goes on your scorecards, and friends see it in group rounds.',
  },
  {
    name: 'level',
    title: 'Where is your game today?',
    subtitle: 'This sets your first drills. Your rounds take over from there.',
  },
  {
    name: 'handedness',
    title: 'Which way do you swing?',
    subtitle: 'Swing analysis and hole advice follow your side of the ball.',
  },
  {
    name: 'coachStyle',
    title: 'How do you like to be coached?',
    subtitle: 'Same advice, different voice. Change it any time.',
  },
  {
    name: 'practice',
    title: 'How do you usually practice?',
    subtitle: 'Plans are built to fit. You can change any one of them.',
  },
  {
    name: 'injuries',
    title: 'Is anything sore right now?',
    subtitle: 'Your plans leave out every drill that loads it.',
  },
] as const;

const DEFAULT_SETTINGS: ProfileSettings = {
  displayName: '',
  level: 'casual',
  handedness: 'right',
  coachStyle: 'encouraging',
  distanceUnit: 'yards',
  practiceMinutes: 20,
  practiceLocation: 'backyard',
  declaredHandicapIndex: null,
  hasAiConsent: null,
};

export function OnboardingScreen(): ReactNode {
  const { createId, clock } = useServices();
  const { endSession } = useSession();
  const enqueueMutation = useEnqueueMutation();
  const isShortWindow = useIsShortWindow();
  const [stepIndex, setStepIndex] = useState(0);
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const [severitiesByArea, setSeveritiesByArea] = useState<SeveritiesByArea>({});
  const [nameError, setNameError] = useState<string>();
  const step = getItemAt(STEPS, stepIndex);
  const isLastStep = stepIndex === STEPS.length - 1;

  function changeSettings(changes: Partial<ProfileSettings>): void {
    setSettings({ ...settings, ...changes });
    setNameError(undefined);
  }

  function showPreviousStep(): void {
    if (stepIndex === 0) endSession('signedOut');
    else setStepIndex(stepIndex - 1);
  }
  useAndroidBack(stepIndex === 0 ? null : showPreviousStep);

  function saveAnswers(): void {
    const startedOn = toCalendarDate(clock.getNow());
    for (const area of BODY_AREAS) {
      const severity = severitiesByArea[area];
      if (severity && !enqueueMutation(saveLimitation, { id: createId(), area, severity, startedOn })) return;
    }
    // Saved last, because the profile ends onboarding.
    enqueueMutation(createProfile, settings);
  }

  function submitStep(): void {
    const nameResult = displayNameSchema.safeParse(settings.displayName);
    if (!nameResult.success) setNameError(nameResult.error.issues[0]?.message);
    else if (isLastStep) saveAnswers();
    else setStepIndex(stepIndex + 1);
  }

  const finishLabel = BODY_AREAS.some((area) => severitiesByArea[area]) ? 'Finish' : 'Nothing hurts';
  const header = (
    <HeaderBar>
      <IconButton
        icon={ChevronLeft}
        label={stepIndex === 0 ? 'Use another email' : 'Back'}
        onPress={showPreviousStep}
      />
      <Column flex={1}>
        <ProgressBar label="Set-up progress" fraction={(stepIndex + 1) / STEPS.length} height={5} />
      </Column>
      <Text variant="captionStrong" color="textMuted">
        {stepIndex + 1} of {STEPS.length}
      </Text>
    </HeaderBar>
  );

  return (
    <Screen
      header={header}
      contentKey={step.name}
      footer={<Button label={isLastStep ? finishLabel : 'Continue'} onPress={submitStep} />}
    >
      <Column gap={isShortWindow ? 2 : 10} style={{ paddingVertical: isShortWindow ? 0 : 10 }}>
        <Text role="heading" variant={isShortWindow ? 'heading' : 'largeTitle'} maxFontSizeMultiplier={1.15}>
          {step.title}
        </Text>
        <Text variant={isShortWindow ? 'caption' : 'body'} color="textMuted">
          {step.subtitle}
        </Text>
      </Column>
      {step.name === 'name' && (
        <>
          <TextField
            label="Your name"
            value={settings.displayName}
            errorMessage={nameError}
            autoComplete="given-name"
            autoCapitalize="words"
            returnKeyType="next"
            autoFocus
            onChangeText={(displayName) => changeSettings({ displayName })}
            onSubmitEditing={submitStep}
          />
          <PlayerCard
            overline="On the first tee"
            name={settings.displayName}
            handedness={settings.handedness}
          />
        </>
      )}
      {step.name === 'level' && (
        <LevelPicker value={settings.level} onChange={(level) => changeSettings({ level })} />
      )}
      {step.name === 'handedness' && (
        <>
          <HandednessPicker
            value={settings.handedness}
            onChange={(handedness) => changeSettings({ handedness })}
          />
          <SectionHeader title="And you measure in" />
          <DistanceUnitPicker
            value={settings.distanceUnit}
            onChange={(distanceUnit) => changeSettings({ distanceUnit })}
          />
        </>
      )}
      {step.name === 'coachStyle' && (
        <CoachStylePicker
          value={settings.coachStyle}
          onChange={(coachStyle) => changeSettings({ coachStyle })}
        />
      )}
      {step.name === 'practice' && (
        <>
          <PracticeMinutesPicker
            value={settings.practiceMinutes}
            onChange={(practiceMinutes) => changeSettings({ practiceMinutes })}
          />
          <PracticeLocationPicker
            value={settings.practiceLocation}
            onChange={(practiceLocation) => changeSettings({ practiceLocation })}
          />
        </>
      )}
      {step.name === 'injuries' && <InjuryStep value={severitiesByArea} onChange={setSeveritiesByArea} />}
    </Screen>
  );
}
