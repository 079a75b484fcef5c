import {
  computeAnnualSavingPercent,
  MEMBERSHIP_PLAN_LABELS,
  type MembershipPlan,
} from '@golf/domain/membership';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PlanPrice, PlanPrices } from '../../services/membership-client.ts';
import { createThemedStyles, RADIUS, Row, SelectionMark, Text, Touchable } from '../../ui/index.ts';

function formatMonthlyEquivalent({ amount, currencyCode }: PlanPrice): string {
  return (amount / 12).toLocaleString(undefined, { style: 'currency', currency: currencyCode });
}

interface PlanPickerProps {
  prices: PlanPrices;
  value: MembershipPlan;
  onChange(plan: MembershipPlan): void;
}

export function PlanPicker({ prices, value, onChange }: PlanPickerProps): ReactNode {
  const styles = useStyles();
  const savingPercent = computeAnnualSavingPercent(prices.monthly.amount, prices.annual.amount);
  const captions = { annual: `a year (${formatMonthlyEquivalent(prices.annual)}/mo)`, monthly: 'a month' };
  return (
    <Row role="radiogroup" aria-label="Plan" align="stretch" style={styles.plans}>
      {(['annual', 'monthly'] as const).map((plan) => (
        <Touchable
          key={plan}
          role="radio"
          aria-checked={plan === value}
          hasHaptic
          style={[styles.plan, plan === value && styles.selectedPlan]}
          onPress={() => onChange(plan)}
        >
          <Row justify="space-between">
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
              {MEMBERSHIP_PLAN_LABELS[plan]}
            </Text>
            <SelectionMark isSelected={plan === value} />
          </Row>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
            {prices[plan].displayPrice}
          </Text>
          <Text variant="caption" color="textMuted">
            {captions[plan]}
          </Text>
          {plan === 'annual' && savingPercent > 0 && (
            <View style={styles.saving}>
              <Text variant="overline" color="onAccent" maxFontSizeMultiplier={1.3}>
                Save {savingPercent}%
              </Text>
            </View>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plans: { marginTop: 8 },
  plan: {
    flex: 1,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPlan: { borderColor: colors.primary, backgroundColor: colors.tint },
  saving: {
    position: 'absolute',
    top: -12,
    left: 14,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
