import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Footnote } from '../../components/Footnote';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useToast } from '../../context/ToastContext';
import type { CheckResult } from '../../domain/monitor/checks';
import type { CheckState } from '../../domain/monitor/checkState';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { useOpenLink } from '../../hooks/useOpenLink';
import { listChannelNames, officialChannels } from './officialChannels';
import { formatResultDetails, getDisclaimer } from './text/resultSections';

interface ResultFooterProps {
  check: CheckState;
  result: CheckResult;
}

/** Ends every result: its limits, where to verify it, and ways to copy or report it. */
export function ResultFooter({ check, result }: ResultFooterProps): ReactElement {
  const navigation = useNavigation();
  const wording = useCheckWording();
  const openLink = useOpenLink();
  const showToast = useToast();
  const { t } = wording;
  const { kind } = result;

  const copyDetails = async (): Promise<void> => {
    const isCopied = await setStringAsync(formatResultDetails(wording, check, result)).catch(
      () => false,
    );
    showToast({ message: t(isCopied ? 'monitor.copied' : 'monitor.copyFailed') });
  };

  return (
    <Column gap="md">
      <Footnote>{getDisclaimer(wording, result)}</Footnote>
      <Banner
        tone="neutral"
        icon="eye-off-outline"
        title={t('monitor.sections.limits')}
        message={t(`monitor.limits.${kind === 'driver' || kind === 'vehicle' ? 'license' : kind}`)}
      />
      <SectionTitle>{t('monitor.sections.channels')}</SectionTitle>
      <ListGroup>
        {listChannelNames(result).map((name) => (
          <ListRow
            key={name}
            icon={officialChannels[name].icon}
            title={t(`monitor.channels.${name}`)}
            description={officialChannels[name].displayAddress}
            trailingIcon="open-outline"
            onPress={() => openLink(officialChannels[name].url)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="copy-outline"
          title={t('monitor.copyDetails')}
          onPress={() => void copyDetails()}
        />
        <ListRow
          icon="flag-outline"
          title={t('monitor.reportProblem')}
          onPress={() =>
            navigation.navigate('SupportReport', {
              topic: 'checkResult',
              details: formatResultDetails(wording, check, result),
            })
          }
        />
      </ListGroup>
    </Column>
  );
}
