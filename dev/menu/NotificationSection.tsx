import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { DetailRow, ListRow, SwitchRow } from '../../src/components/ListRow';
import type { ScheduledReminder } from '../../src/domain/deadlines/reminders';
import { formattersByLanguage } from '../../src/i18n/formatters';
import type { NotificationPermission } from '../../src/services/push/push';
import { deviceServices, fakePush } from '../devEnvironment';
import { seedSampleDeadlines } from '../sampleDeadlines';
import { useDevMenu } from './DevMenuContext';
import { DevAction, DevSection } from './DevSection';

const permissionActions: [string, NotificationPermission][] = [
  ['Grant the notification permission', 'granted'],
  ['Deny the notification permission', 'denied'],
  ['Reset the notification permission', 'undetermined'],
];

/** Imitates a change in system settings and the return to the app. */
async function changePermission(permission: NotificationPermission): Promise<void> {
  await fakePush.setPermission(permission);
  focusManager.onFocus();
}

function setPromptRefusal(refusesPrompt: boolean): void {
  fakePush.promptAnswer = refusesPrompt ? 'denied' : 'granted';
}

export function NotificationSection(): ReactElement {
  const { closeMenu, restartApp } = useDevMenu();
  const [refusesPrompt, setRefusesPrompt] = useState(fakePush.promptAnswer === 'denied');
  const [reminders, setReminders] = useState<ScheduledReminder[]>([]);
  useEffect(() => {
    void fakePush.getScheduledReminders().then(setReminders);
    return fakePush.onScheduleChange(setReminders);
  }, []);

  return (
    <DevSection title="Deadlines and notifications">
      <DevAction
        title="Add sample deadlines"
        onRun={() => seedSampleDeadlines(deviceServices.database).then(restartApp)}
      />
      <SwitchRow
        title="Refuse the permission prompt"
        value={refusesPrompt}
        onChange={(value) => {
          setPromptRefusal(value);
          setRefusesPrompt(value);
        }}
      />
      {permissionActions.map(([title, permission]) => (
        <DevAction key={permission} title={title} onRun={() => changePermission(permission)} />
      ))}
      <DevAction
        title="Tap the reminder of a deleted deadline"
        onRun={() => fakePush.tapNotification({ deadlineId: 'deleted' })}
      />
      <DetailRow label="Scheduled reminders" value={String(reminders.length)} />
      {reminders.map(({ id, deadlineId, title, body, triggerAt }) => (
        <ListRow
          key={id}
          title={`Tap reminder: ${title}`}
          description={`${formattersByLanguage.en.formatDateTime(triggerAt)} · ${body}`}
          onPress={() => {
            closeMenu();
            fakePush.tapNotification({ deadlineId });
          }}
        />
      ))}
    </DevSection>
  );
}
