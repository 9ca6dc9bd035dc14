import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Layout';
import { RadioCard } from '../../components/RadioCard';
import { Text } from '../../components/Text';
import {
  getYearlySavingPercent,
  planIds,
  type Catalog,
  type PlanId,
} from '../../domain/billing/products';

interface PlanPickerProps {
  catalog: Catalog;
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ catalog, selectedPlanId, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const percent = getYearlySavingPercent(catalog);
  return (
    <Row wrap gap="md" align="stretch" role="radiogroup" aria-label={t('billing.plans.label')}>
      {planIds.map(
        (planId) =>
          catalog[planId] && (
            <RadioCard
              key={planId}
              selected={planId === selectedPlanId}
              onSelect={() => onSelect(planId)}
              style={styles.plan}
            >
              <Text variant="caption" color="onSurfaceVariant">
                {planId === 'yearly' && percent > 0
                  ? t('billing.plans.yearlyWithSaving', { percent })
                  : t(`billing.plans.${planId}.name`)}
              </Text>
              <Text variant="heading">{catalog[planId].displayPrice}</Text>
              <Text variant="caption" color="onSurfaceVariant">
                {t(`billing.plans.${planId}.period`)}
              </Text>
            </RadioCard>
          ),
      )}
    </Row>
  );
}

// The cards size to their text, so they stack when large text leaves no room for both.
const styles = StyleSheet.create({ plan: { flexGrow: 1, minWidth: '47%' } });
