import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { hasErrorCode } from '../../domain/apiError';
import { useIsOnline } from '../../hooks/useIsOnline';

const explainedErrorCodes = ['rateLimited', 'invalidRequest'] as const;

interface SendFooterProps {
  error: Error | null;
  isSending: boolean;
  onSend: () => void;
}

/** The reason for an unsent report stands beside the button, wherever the form is scrolled to. */
export function SendFooter({ error, isSending, onSend }: SendFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorName = explainedErrorCodes.find((code) => hasErrorCode(error, code)) ?? 'failed';
  const errorMessage = error && t(`support.errors.${errorName}`);
  const message = isOnline ? errorMessage : t('support.errors.offline');
  const color = isOnline ? 'error' : 'onSurfaceVariant';
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <>
      {message !== null && (
        <Row align="flex-start">
          <Icon
            name={isOnline ? 'alert-circle' : 'cloud-offline-outline'}
            size={16}
            color={color}
          />
          <Text variant="caption" color={color}>
            {message}
          </Text>
        </Row>
      )}
      <Button label={t('support.send')} disabled={!isOnline} loading={isSending} onPress={onSend} />
    </>
  );
}
