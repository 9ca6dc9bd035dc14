import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { toneIcons } from '../../components/toneIcons';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import type { CheckKind, CheckRequest } from '../../domain/monitor/checks';
import type { CheckState } from '../../domain/monitor/checkState';
import { useCheckRunner } from '../../hooks/monitor/useCheckRunner';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { FailureBanner } from './CheckBanners';
import { checkIcons, profileFieldByKind } from './checkKinds';
import { openCheck } from './openCheck';
import {
  describeOutcome,
  describeRequest,
  explainBadge,
  getBadge,
  summarizeRecord,
} from './text/resultText';

export function EmptyCheckCard({ kind }: { kind: CheckKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('EditProfile', { focusField: profileFieldByKind[kind] })}
    >
      <Row gap="md">
        <IconTile icon={checkIcons[kind]} tone="neutral" />
        <Column fill>
          <Text variant="cardTitle">{t(`monitor.kinds.${kind}`)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t(`monitor.missing.${kind}.title`)}
          </Text>
        </Column>
        <Icon name="add-circle" size={26} />
      </Row>
    </Card>
  );
}

interface CheckCardProps {
  check: CheckState;
  request: CheckRequest;
}

export function CheckCard({ check, request }: CheckCardProps): ReactElement {
  const navigation = useNavigation();
  const wording = useCheckWording();
  const { buttonProps } = useCheckRunner([check], describeOutcome(wording, check));
  const { t, formatRecentTime } = wording;
  const { kind, result, failure } = check;
  const title = t(`monitor.kinds.${kind}`);
  const badge = getBadge(wording, check);
  const explanation = explainBadge(wording, check);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openCheck(navigation, kind)}>
        <Column gap="sm">
          <Row gap="md" align="flex-start">
            <IconTile icon={checkIcons[kind]} />
            <Column fill gap="xs">
              <Row wrap justify="space-between" gap="xs">
                <Text variant="cardTitle">{title}</Text>
                {result && (
                  <Animated.View key={result.checkedAt} entering={FadeIn} style={styles.badge}>
                    <StatusChip {...badge} icon={toneIcons[badge.tone]} />
                  </Animated.View>
                )}
              </Row>
              <Row justify="space-between" gap="xs">
                <Text variant="caption" color="onSurfaceVariant">
                  {(result && summarizeRecord(wording, result)) ||
                    describeRequest(wording, request)}
                </Text>
                <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
              </Row>
            </Column>
          </Row>
          {explanation !== null && <Text>{explanation}</Text>}
        </Column>
      </Touchable>
      {failure && <FailureBanner failure={failure} />}
      <Column>
        <Divider />
        <Row wrap justify="space-between" gap="none" style={styles.footer}>
          <Text variant="caption" color="onSurfaceVariant" style={styles.time}>
            {result
              ? t('monitor.time.checked', { time: formatRecentTime(result.checkedAt) })
              : t(check.isChecking ? 'monitor.checking' : 'monitor.status.unchecked')}
          </Text>
          <Button
            variant="text"
            icon="refresh"
            label={t('monitor.checkNow')}
            accessibilityLabel={t('monitor.checkNowLabel', { kind: title })}
            {...buttonProps}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: 2 },
  footer: { columnGap: spacing.sm },
  badge: { maxWidth: '100%' },
  time: { flexGrow: 1, flexBasis: '50%', paddingVertical: spacing.sm },
});
