import { useToast, type ShowToast } from '../../context/ToastContext';

/** The space that the floating "Add deadline" button takes at the bottom of the list. */
export const ADD_BUTTON_CLEARANCE = 64;

/** Shows a toast above the floating button, so that a tap meant for one cannot reach the other. */
export function useDeadlineToast(): ShowToast {
  const showToast = useToast();
  return (toast) => showToast({ ...toast, extraBottomOffset: ADD_BUTTON_CLEARANCE });
}
