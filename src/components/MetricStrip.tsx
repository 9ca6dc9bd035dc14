import type { ReactElement } from 'react';

import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function MetricStrip({
  metrics,
}: {
  metrics: { value: string; label: string }[];
}): ReactElement {
  return (
    <Card>
      <Row wrap gap="md" align="flex-start" justify="space-around">
        {metrics.map(({ value, label }) => (
          <Column key={label} accessible align="center">
            <Text variant="screenTitle">{value}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
