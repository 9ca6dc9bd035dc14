import type { Tone } from '../constants/theme';
import type { IconName } from './Icon';

/** A status shows its icon, so that color is never the only signal. */
export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'warning',
};
