import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../constants/theme';
import type { PaidFeature } from '../domain/billing/entitlements';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { StateMessage } from './StateMessage';
import { Text } from './Text';

interface LockedPromptProps {
  feature: PaidFeature;
  title: string;
  message: string;
  /** `card` sits among other content; `screen` replaces the content of a locked screen. */
  layout?: 'card' | 'screen';
}

/** The one prompt for locked content. It opens the Paywall on `feature`. */
export function LockedPrompt({
  feature,
  title,
  message,
  layout = 'card',
}: LockedPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t(`common.unlock.${feature}`),
    onPress: () => navigation.navigate('Paywall', { feature }),
  };

  if (layout === 'screen')
    return (
      <StateMessage icon="lock-closed-outline" title={title} message={message} action={action} />
    );
  return (
    <Card style={{ gap: spacing.md }}>
      <Row gap="md" align="flex-start">
        <IconTile icon="lock-closed-outline" />
        <Column fill>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {message}
          </Text>
        </Column>
      </Row>
      <Button variant="secondary" {...action} />
    </Card>
  );
}
