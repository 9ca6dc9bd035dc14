import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import type { CheckRunner } from '../../hooks/monitor/useCheckRunner';
import { useColors } from '../../hooks/useColors';
import { CheckNowButton, CheckScreen } from './CheckScreen';
import { PaymentButtons } from './PaymentButtons';
import { TicketList } from './TicketList';
import { useScreenCheck } from './useScreenCheck';

function HeaderCheckButton({ runner }: { runner: CheckRunner }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { loading, ...buttonProps } = runner.buttonProps;
  return loading ? (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('monitor.checking')}
      color={colors.onHero}
      style={{ width: TOUCH_TARGET_SIZE }}
    />
  ) : (
    <IconButton icon="refresh" accessibilityLabel={t('monitor.checkNow')} {...buttonProps} />
  );
}

export function TicketsScreen(): ReactElement {
  const { t } = useTranslation();
  const screenCheck = useScreenCheck('tickets');
  const { check, runner } = screenCheck;
  const { result } = check;
  // An unresolved medallion has no plate, and its total of zero means nothing.
  if (!result?.plate) return <CheckScreen {...screenCheck} />;

  const mayHaveBalance = result.totalDueCents > 0 || result.isTotalIncomplete;
  return (
    <Screen
      title={t('monitor.screenTitles.tickets')}
      scrollable={false}
      headerAction={mayHaveBalance && <HeaderCheckButton runner={runner} />}
      footer={
        mayHaveBalance ? <PaymentButtons result={result} /> : <CheckNowButton runner={runner} />
      }
    >
      <TicketList {...screenCheck} result={result} plate={result.plate} />
    </Screen>
  );
}
