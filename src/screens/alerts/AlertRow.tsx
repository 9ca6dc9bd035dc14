import compact from 'lodash/compact';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { fontFamilies, radii, spacing, typography } from '../../constants/theme';
import { hasRemovedIdentifier, type SavedAlert } from '../../domain/alerts/alert';
import type { AlertSection } from '../../domain/alerts/alertSections';
import type { CheckWording } from '../../hooks/monitor/useCheckWording';
import { useColors } from '../../hooks/useColors';
import { useProfile } from '../../hooks/useProfile';
import { joinPhrases } from '../../i18n/joinPhrases';
import { describeAlert, describeSubject } from './alertText';

const formatterBySection = {
  today: 'formatTime',
  lastWeek: 'formatMonthDay',
  earlier: 'formatDate',
} as const;

/** The top of a section's card. The list is virtualized, so each row draws its part of the card. */
export function AlertSectionHeader({ title }: { title: string }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.header,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
      ]}
    >
      <Text role="heading" variant="captionStrong" color="onSurfaceVariant">
        {title}
      </Text>
    </View>
  );
}

interface AlertRowProps {
  alert: SavedAlert;
  wording: CheckWording;
  sectionKey: AlertSection['key'];
  isLastInSection: boolean;
  onOpen: (alert: SavedAlert) => void;
}

export const AlertRow = memo(function AlertRow({
  alert,
  wording,
  sectionKey,
  isLastInSection,
  onOpen,
}: AlertRowProps): ReactElement {
  const colors = useColors();
  const profile = useProfile();
  const { t } = wording;
  const { createdAt, isRead } = alert;
  const { title, message, icon, tone } = describeAlert(wording, alert);
  const caption = joinPhrases(
    wording[formatterBySection[sectionKey]](createdAt),
    describeSubject(wording, alert),
  );
  const removalLabel =
    alert.kind !== 'deadline' &&
    hasRemovedIdentifier(alert, profile) &&
    t('alerts.removedIdentifier.label');

  return (
    <Touchable
      aria-label={compact([
        !isRead && t('alerts.unread'),
        title,
        message,
        caption,
        removalLabel,
      ]).join('\n')}
      onPress={() => onOpen(alert)}
      style={[
        styles.row,
        isLastInSection && styles.lastRow,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <IconTile icon={icon} tone={tone} size={40} />
      <Column fill gap="xs">
        <Column>
          <Row align="flex-start" justify="space-between" gap="xs">
            <Text variant="bodyStrong" style={isRead && styles.readTitle}>
              {title}
            </Text>
            <Column align="center" justify="center" style={styles.indicator}>
              {isRead ? (
                <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
              ) : (
                <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />
              )}
            </Column>
          </Row>
          <Text color={isRead ? 'onSurfaceVariant' : 'onSurface'}>{message}</Text>
        </Column>
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
        {removalLabel && <StatusChip tone="neutral" label={removalLabel} />}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  readTitle: { fontFamily: fontFamilies.medium },
  indicator: { width: 16, height: typography.bodyStrong.lineHeight },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill },
});
