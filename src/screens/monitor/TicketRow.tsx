import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { isOutstanding, type TrackedTicket } from '../../domain/monitor/ticketHistory';
import type { CheckWording } from '../../hooks/monitor/useCheckWording';
import { formatMoney } from '../../i18n/formatters';
import { joinPhrases } from '../../i18n/joinPhrases';
import { describeIssueDate, describeTicketStage, getViolationName } from './text/ticketText';

interface TicketRowProps {
  ticket: TrackedTicket;
  wording: CheckWording;
}

export const TicketRow = memo(function TicketRow({
  ticket,
  wording,
}: TicketRowProps): ReactElement {
  const navigation = useNavigation();
  const { t } = wording;
  const { summonsNumber, amountDueCents } = ticket;
  const { label, tone } = describeTicketStage(wording, ticket);
  return (
    <Card onPress={() => navigation.navigate('TicketDetail', { summonsNumber })}>
      <Column gap="xs">
        <Row wrap align="flex-start" style={styles.titleRow}>
          <Text variant="cardTitle" style={styles.title}>
            {getViolationName(t, ticket)}
          </Text>
          {amountDueCents !== null && (
            <Text
              variant="cardTitle"
              color={isOutstanding(ticket) ? 'onSurface' : 'onSurfaceVariant'}
              style={!ticket.isListed && styles.excludedAmount}
            >
              {formatMoney(amountDueCents)}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="onSurfaceVariant">
          {joinPhrases(
            describeIssueDate(wording, ticket),
            t('tickets.summons', { number: summonsNumber }),
          )}
        </Text>
      </Column>
      <Row wrap>
        {ticket.isNew && <StatusChip label={t('tickets.new')} tone="info" />}
        <StatusChip label={label} tone={tone} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  titleRow: { rowGap: 0 },
  title: { flexGrow: 1, flexBasis: '62%' },
  excludedAmount: { textDecorationLine: 'line-through' },
});
