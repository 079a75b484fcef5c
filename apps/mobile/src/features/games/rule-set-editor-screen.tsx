import {
  CUSTOM_BASE_NAMES,
  deleteRuleSet,
  ruleSetType,
  saveRuleSet,
  STARTER_RULE_ITEMS,
  type RuleSet,
} from '@golf/domain/formats';
import {
  CUSTOM_BASES,
  customRulesSchema,
  MAX_RULE_ITEM_COUNT,
  type CustomBase,
  type CustomRules,
} from '@golf/domain/rounds';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useFieldArray, useForm, type Control } from 'react-hook-form';

import { useServices } from '../../services/services.ts';
import { useDocument, useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  Card,
  Chip,
  ColorSchemeContext,
  Column,
  createFormResolver,
  FormTextField,
  IconButton,
  navigateBack,
  NotFoundScreen,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  Text,
  TEXT_STYLES,
  useDiscardGuard,
  useTheme,
  useToast,
} from '../../ui/index.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { useRequireMembership } from '../membership/use-membership.ts';
import { BasePicture } from './format-picture.tsx';
import { RuleItemTile } from './rule-item-tile.tsx';

const BASE_OPTIONS = CUSTOM_BASES.map((base) => ({ value: base, label: CUSTOM_BASE_NAMES[base] }));

const BASE_DESCRIPTIONS: Record<CustomBase, string> = {
  none: 'Only awards and penalties count. Most points wins.',
  strokePlay: 'Awards take strokes off and penalties add them. Lowest wins.',
  stableford: 'Awards add to the Stableford points and penalties take from them.',
  skins: 'Each skin is a point. Awards add points and penalties take them.',
};

/** The name and scoring base of the format. */
function RuleSetHero({ control }: { control: Control<CustomRules> }): ReactNode {
  const { colorScheme } = useTheme();
  const { value: base, onChange: setBase } = useController({ control, name: 'base' }).field;
  return (
    <Card variant="hero" style={{ padding: 12 }}>
      <ColorSchemeContext value="dark">
        <FormTextField
          control={control}
          name="name"
          label="Format name"
          isLabelHidden
          placeholder="Name your game"
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={1.2}
          style={TEXT_STYLES.title}
        />
        <SegmentedControl label="Scoring base" options={BASE_OPTIONS} value={base} onChange={setBase} />
      </ColorSchemeContext>
      <Row gap={12}>
        <BasePicture base={base} />
        <Column flex={1}>
          <Text variant="overline" color="accent">
            Scoring base
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {BASE_DESCRIPTIONS[base]}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function RuleSetEditor({ ruleSet }: { ruleSet: RuleSet | null }): ReactNode {
  const { createId } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useForm<CustomRules>({
    resolver: createFormResolver(customRulesSchema),
    defaultValues: ruleSet ?? { name: '', base: 'none', items: [] },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);
  const itemsError = formState.errors.items?.root?.message ?? formState.errors.items?.message;

  function leaveScreen(): void {
    disableGuard();
    navigateBack();
  }

  function saveRules(rules: CustomRules): void {
    requireMembership(
      () => enqueueMutation(saveRuleSet, { ...rules, id: ruleSet?.id ?? createId() }) && leaveScreen(),
    );
  }

  function deleteRules(deletedRuleSet: RuleSet): void {
    if (!enqueueMutation(deleteRuleSet, { id: deletedRuleSet.id })) return;
    leaveScreen();
    showToast({
      message: `${deletedRuleSet.name} deleted.`,
      action: { label: 'Undo', onPress: () => enqueueMutation(saveRuleSet, deletedRuleSet) },
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Custom format"
          trailing={
            ruleSet && <IconButton icon={Trash} label="Delete format" onPress={() => deleteRules(ruleSet)} />
          }
        />
      }
      footer={<Button label="Save format" onPress={handleSubmit(saveRules)} />}
    >
      <RuleSetHero control={control} />
      <SectionHeader title="Awards and penalties" />
      {itemsError !== undefined && <Notice tone="error" message={itemsError} />}
      {fields.length === 0 ? (
        <Text color="textMuted">Tap the ones your group plays for, or make up your own.</Text>
      ) : (
        <Row canWrap gap={8} align="stretch">
          {fields.map(({ id }, index) => (
            <RuleItemTile key={id} control={control} index={index} onRemove={() => remove(index)} />
          ))}
        </Row>
      )}
      {fields.length < MAX_RULE_ITEM_COUNT && (
        <Row canWrap gap={8}>
          {STARTER_RULE_ITEMS.filter(({ label }) => !fields.some((field) => field.label === label)).map(
            ({ label, points }) => (
              <Chip
                key={label}
                icon={Plus}
                label={label}
                onPress={() => append({ label, points }, { shouldFocus: false })}
              />
            ),
          )}
          <Chip icon={Pencil} label="Your own" onPress={() => append({ label: '', points: 1 })} />
        </Row>
      )}
      {discardSheet}
    </Screen>
  );
}

export function NewRuleSetScreen(): ReactNode {
  return (
    <MembersOnly title="Custom format">
      <RuleSetEditor ruleSet={null} />
    </MembersOnly>
  );
}

export function RuleSetScreen(): ReactNode {
  const ruleSet = useDocument(ruleSetType, useLocalSearchParams<{ ruleSetId: string }>().ruleSetId);
  return ruleSet ? <RuleSetEditor ruleSet={ruleSet} /> : <NotFoundScreen />;
}
