import type { IconName } from '../../components/Icon';
import type { Category } from '../../domain/exam/question';

export const categoryIcons: Record<Category, IconName> = {
  geography: 'map-outline',
  passengerService: 'people-outline',
  trafficSafety: 'speedometer-outline',
  licensingAndPenalties: 'id-card-outline',
  faresAndPayment: 'cash-outline',
  accessibility: 'accessibility-outline',
  driverConduct: 'shield-checkmark-outline',
  vehicleRequirements: 'car-outline',
};
