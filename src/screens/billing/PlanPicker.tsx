import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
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
      {planIds.map((planId) => {
        const product = catalog[planId];
        if (!product) return null;
        const isSelected = planId === selectedPlanId;
        return (
          <RadioCard
            key={planId}
            selected={isSelected}
            onSelect={() => onSelect(planId)}
            style={styles.plan}
          >
            <Row gap="xs" justify="space-between">
              <Text variant="captionStrong">{t(`billing.plans.${planId}.name`)}</Text>
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={18}
                color={isSelected ? 'primary' : 'controlOutline'}
              />
            </Row>
            <Text variant="heading">{product.displayPrice}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t(`billing.plans.${planId}.period`)}
            </Text>
            {planId === 'yearly' && percent > 0 && (
              <Text variant="captionStrong" color="success">
                {t('billing.plans.saving', { percent })}
              </Text>
            )}
          </RadioCard>
        );
      })}
    </Row>
  );
}

// The cards size to their text, so they stack when large text leaves no room for both.
const styles = StyleSheet.create({ plan: { flexGrow: 1, minWidth: '47%' } });
