import {
  deleteRuleSet,
  ruleSetType,
  saveRuleSet,
  STARTER_RULE_ITEMS,
  type RuleSet,
} from '@golf/domain/formats';
import { customRulesSchema, MAX_RULE_ITEM_COUNT, type CustomRules } from '@golf/domain/rounds';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { useServices } from '../../services/services.ts';
import { useDocument, useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  Card,
  createFormResolver,
  IconButton,
  navigateBack,
  NotFoundScreen,
  Notice,
  RADIUS,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  useDiscardGuard,
  useToast,
} from '../../ui/index.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { useRequireMembership } from '../membership/use-membership.ts';
import { RuleItemSummary } from './rule-item-summary.tsx';
import { RuleItemTile } from './rule-item-tile.tsx';
import { RuleSetHero } from './rule-set-hero.tsx';
import { useTileStyle } from './use-tile-style.ts';

function RuleSetEditor({ ruleSet }: { ruleSet: RuleSet | null }): ReactNode {
  const { createId } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();
  const tileStyle = useTileStyle();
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
      {itemsError !== undefined && <Notice tone="error" message={itemsError} />}
      {fields.length > 0 && (
        <>
          <SectionHeader title="Awards and penalties" />
          <Row canWrap gap={8} align="stretch">
            {fields.map(({ id }, index) => (
              <RuleItemTile key={id} control={control} index={index} onRemove={() => remove(index)} />
            ))}
          </Row>
        </>
      )}
      {fields.length < MAX_RULE_ITEM_COUNT && (
        <>
          <SectionHeader title="Tap to add an award or penalty" />
          <Row canWrap gap={8} align="stretch">
            {STARTER_RULE_ITEMS.filter(({ label }) => !fields.some((field) => field.label === label)).map(
              ({ label, points }) => (
                <Card
                  key={label}
                  style={[tileStyle, { padding: 10 }]}
                  onPress={() => append({ label, points }, { shouldFocus: false })}
                >
                  <RuleItemSummary item={{ label, points }} />
                </Card>
              ),
            )}
            <Button
              variant="secondary"
              icon={Pencil}
              label="Your own"
              style={[tileStyle, { borderRadius: RADIUS.card }]}
              onPress={() => append({ label: '', points: 1 })}
            />
          </Row>
        </>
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
