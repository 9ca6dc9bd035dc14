import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '../context/ToastContext';

/** Opens an https:, tel: or mailto: URL, and shows the address when no installed app handles it. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) => {
    openURL(url).catch(() =>
      showToast({ message: t('common.linkFailed', { address: url.replace(/^\w+:\/*/, '') }) }),
    );
  };
}
