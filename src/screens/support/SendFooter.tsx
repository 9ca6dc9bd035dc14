import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { hasErrorCode } from '../../domain/apiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';

const explainedErrorCodes = ['rateLimited', 'invalidRequest'] as const;

interface SendFooterProps {
  error: Error | null;
  isSending: boolean;
  onSend: () => void;
}

/** Shows `error` or the offline state beside the button, so it is visible at any scroll offset. */
export function SendFooter({ error, isSending, onSend }: SendFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorName = explainedErrorCodes.find((code) => hasErrorCode(error, code)) ?? 'failed';
  const errorMessage = error && t(`support.errors.${errorName}`);
  const message = isOnline ? errorMessage : t('support.errors.offline');
  const color = isOnline ? 'error' : 'onSurfaceVariant';
  useAnnouncement(message);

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
