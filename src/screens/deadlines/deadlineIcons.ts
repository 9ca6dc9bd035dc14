import type { IconName } from '../../components/Icon';
import type { DeadlineType } from '../../domain/deadlines/deadline';

export const deadlineIcons: Record<DeadlineType, IconName> = {
  renewal: 'id-card-outline',
  drugTest: 'flask-outline',
  inspection: 'construct-outline',
  insurance: 'shield-checkmark-outline',
  course: 'book-outline',
  other: 'calendar-outline',
};
