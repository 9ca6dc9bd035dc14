import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import type { ApplicationResult } from '../../domain/monitor/checks';

const statusAppearances = {
  needed: { tone: 'warning', icon: 'ellipse-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
  complete: { tone: 'success' },
} as const;

export function ApplicationChecklist({
  result,
}: {
  result?: ApplicationResult;
}): ReactElement | null {
  const { t } = useTranslation();
  const requirements = result?.application?.requirements ?? [];
  if (requirements.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('monitor.application.checklist')}</SectionTitle>
      <ListGroup>
        {sortBy(requirements, ({ status }) => status === 'complete').map(({ code, status }) => (
          <Row key={code} accessible wrap style={styles.requirement}>
            <Text variant="bodyStrong" style={styles.requirementName}>
              {t(`monitor.application.requirements.${code}`)}
            </Text>
            <StatusChip
              label={t(`monitor.application.requirementStatuses.${status}`)}
              {...statusAppearances[status]}
            />
          </Row>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  requirement: { paddingVertical: spacing.md },
  requirementName: { flexGrow: 1, flexBasis: '60%' },
});
