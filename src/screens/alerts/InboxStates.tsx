import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { checkKindsByMode, listCheckRequests } from '../../domain/monitor/checkRequests';
import { useAlertDownload } from '../../hooks/alerts/useAlertDownload';
import { useMarkAlertsRead, useUnreadAlertCount } from '../../hooks/alerts/useAlerts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../hooks/useProfile';
import { profileFieldByKind } from '../monitor/checkKinds';

/** Shown while the device is offline or after a failed download. */
export function DownloadBanner({ onRetry }: { onRetry: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isError } = useAlertDownload();
  if (!isOnline) {
    return <Banner tone="info" icon="cloud-offline-outline" message={t('alerts.offline')} />;
  }
  if (!isError) return null;
  return (
    <Banner
      tone="warning"
      message={t('alerts.downloadFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function UnreadSummary(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadAlertCount();
  const { mutate: markAlertsRead } = useMarkAlertsRead();
  const markAllRead = (): void => {
    void impactAsync(ImpactFeedbackStyle.Light);
    markAlertsRead(
      {},
      { onSuccess: () => AccessibilityInfo.announceForAccessibility(t('alerts.allRead')) },
    );
  };
  return (
    <Row wrap justify="space-between" style={styles.summary}>
      {unreadCount > 0 ? (
        <>
          <Text variant="cardTitle">{t('alerts.unreadCount', { count: unreadCount })}</Text>
          <Button
            variant="text"
            icon="checkmark-done"
            label={t('alerts.markAllRead')}
            onPress={markAllRead}
          />
        </>
      ) : (
        <Text variant="cardTitle" color="onSurfaceVariant">
          {t('alerts.allRead')}
        </Text>
      )}
    </Row>
  );
}

export function EmptyInbox(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const { isSuccess } = useAlertDownload();

  if (listCheckRequests(profile).length === 0) {
    const focusField = profileFieldByKind[checkKindsByMode[profile.mode][0]!];
    return (
      <StateMessage
        icon="id-card-outline"
        title={t('alerts.empty.setupTitle')}
        message={t('alerts.empty.setupMessage')}
        action={{
          label: t('monitor.overview.setup.action'),
          onPress: () => navigation.navigate('EditProfile', { focusField }),
        }}
      />
    );
  }
  return (
    <StateMessage
      icon="notifications-outline"
      title={t(isOnline && isSuccess ? 'alerts.empty.title' : 'alerts.empty.unconfirmedTitle')}
      message={t('alerts.empty.message')}
    />
  );
}

const styles = StyleSheet.create({
  // The button's touch target supplies the space around the row.
  summary: { minHeight: TOUCH_TARGET_SIZE, rowGap: 0, marginVertical: -spacing.sm },
});
