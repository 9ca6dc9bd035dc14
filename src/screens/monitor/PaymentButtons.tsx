import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import type { TicketsResult } from '../../domain/monitor/checks';
import { useOpenLink } from '../../hooks/useOpenLink';
import { officialChannels, type ChannelName } from './officialChannels';

interface PaymentButtonsProps {
  result: TicketsResult;
  /** Copied before the page opens, since a link cannot fill in the city's forms. */
  summonsNumber?: string;
}

export function PaymentButtons({ result, summonsNumber }: PaymentButtonsProps): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const openChannel = (name: ChannelName): void => {
    if (summonsNumber) void setStringAsync(summonsNumber);
    openLink(officialChannels[name].url);
  };

  // A car can be booted before an online payment is processed.
  if (result.flags.includes('bootRisk')) {
    return (
      <Button
        label={t('monitor.channels.judgment')}
        trailingIcon="open-outline"
        onPress={() => openChannel('judgment')}
      />
    );
  }
  return (
    <Row wrap>
      <Button
        variant="secondary"
        label={t('tickets.dispute')}
        onPress={() => openChannel('dispute')}
        style={styles.button}
      />
      <Button
        label={t('tickets.pay')}
        trailingIcon="open-outline"
        onPress={() => openChannel('cityPay')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
