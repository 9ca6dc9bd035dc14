import { alerts } from './alerts';
import { billing } from './billing';
import { common } from './common';
import { deadlines } from './deadlines';
import { exam } from './exam';
import { legal } from './legal';
import { monitor } from './monitor';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { settings } from './settings';
import { support } from './support';
import { tickets } from './tickets';

export const es = {
  alerts,
  billing,
  common,
  deadlines,
  exam,
  legal,
  monitor,
  notifications,
  onboarding,
  profile,
  settings,
  support,
  tickets,
};
