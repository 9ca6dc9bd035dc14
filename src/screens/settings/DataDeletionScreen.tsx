import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useDeleteLocalData } from '../../hooks/settings/useDataDeletion';

/** Runs a requested deletion. No other screen is mounted meanwhile, so none can write. */
export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { mutate: deleteLocalData, isError } = useDeleteLocalData();
  useEffect(() => deleteLocalData(), [deleteLocalData]);

  return (
    <Screen title={t('common.tabs.Settings')} kind="tab">
      {isError ? (
        <StateMessage
          icon="alert-circle-outline"
          tone="error"
          title={t('settings.deletion.failed.title')}
          message={t('settings.deletion.failed.message')}
          action={{ label: t('common.retry'), onPress: deleteLocalData }}
        />
      ) : (
        <StateMessage
          icon="trash-outline"
          title={t('settings.deletion.running.title')}
          message={t('settings.deletion.running.message')}
        />
      )}
    </Screen>
  );
}
