import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { buildTicketNewAlert } from '../../../dev/memoryApi/cannedAlerts';
import { getRelativeDate } from '../../../dev/memoryApi/cannedResults';
import {
  createSubscriberServices,
  launchSubscriberApp,
  openInbox,
} from '../../../test/actions/alerts';
import { pressButton } from '../../../test/actions/controls';
import type { AppSeed } from '../../../test/appSeed';
import {
  buildAlertHistory,
  buildStatusIssueAlert,
  buildTicketChangedAlert,
} from '../../../test/factories/alerts';
import { buildDeadline, seedEnabledNotifications } from '../../../test/factories/deadlines';
import { setUpFakeTimers } from '../../../test/fakeTimers';
import { launchApp } from '../../../test/renderApp';
import type { CheckAlert } from '../../domain/alerts/alert';
import type { AlertSection } from '../../domain/alerts/alertSections';
import { insertAlerts, listAlerts } from '../../services/database/alerts';
import { saveDeadline } from '../../services/database/deadlines';

const dueDeadline = buildDeadline({ dueDate: getRelativeDate(4), reminderOffsetsDays: [7] });

setUpFakeTimers();

async function renderInbox(alerts: CheckAlert[], seed?: AppSeed) {
  const services = createSubscriberServices(seed);
  services.memoryApi.monitoring.addAlerts(alerts);
  await launchSubscriberApp(services);
  await openInbox();
  return services;
}

describe('list', () => {
  test('alerts are listed newest first', async () => {
    await renderInbox(buildAlertHistory(2));
    const titles = await screen.findAllByText(/^New ticket/);
    expect(titles.map(({ children }) => children[0])).toEqual([
      'New ticket: Fire hydrant, $1',
      'New ticket: Fire hydrant, $2',
    ]);
  });

  test('only an unread alert is marked as unread', async () => {
    await renderInbox([
      buildTicketNewAlert(),
      buildTicketChangedAlert({ readAt: new Date().toISOString() }),
    ]);
    expect(await screen.findByLabelText(/^Unread/)).toHaveTextContent(/New ticket/);
  });

  test('marking all as read clears the badge', async () => {
    await renderInbox(buildAlertHistory(3));
    await pressButton('Mark all as read');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
  });

  test('a read made offline reaches the server after the reconnection', async () => {
    const alert = buildTicketNewAlert();
    const { networkStatus } = await renderInbox([alert]);
    act(() => networkStatus.setOnline(false));
    await pressButton('Mark all as read');
    await screen.findByText('No unread alerts');
    expect(alert.readAt).toBeNull();
    act(() => networkStatus.setOnline(true));
    await waitFor(() => expect(alert.readAt).not.toBeNull());
  });

  test('an inbox of 5,000 alerts mounts only a window of rows', async () => {
    await renderInbox(buildAlertHistory(5000));
    await screen.findByText('5,000 unread');
    expect(screen.getAllByText(/^New ticket/).length).toBeLessThan(30);
  });

  test('reaching the end of the list loads older alerts', async () => {
    await renderInbox(buildAlertHistory(150));
    await screen.findByText('150 unread');
    const list = screen.UNSAFE_getByType(SectionList);
    const listLoadedAlerts = () =>
      (list.props.sections as AlertSection[]).flatMap(({ data }) => data);
    expect(listLoadedAlerts()).toHaveLength(100);
    fireEvent(list, 'endReached');
    await waitFor(() => expect(listLoadedAlerts()).toHaveLength(150));
  });
});

describe('states', () => {
  test('a free user sees the locked prompt in place of saved alerts', async () => {
    const services = createSubscriberServices({ purchases: [] });
    await insertAlerts(services.database, [buildTicketNewAlert()]);
    await launchApp(services);
    await pressButton('Alerts');
    expect(await screen.findByRole('button', { name: 'See Rooflight Pro' })).toBeOnTheScreen();
    expect(screen.queryByText(/^New ticket/)).toBeNull();
  });

  test('an empty inbox says that there are no alerts yet', async () => {
    await renderInbox([]);
    expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  });

  test('a subscriber without identifiers is asked to add them', async () => {
    await launchApp(
      createSubscriberServices({
        profile: { mode: 'both', tlcLicenseNumber: null, plateNumber: null },
      }),
    );
    await openInbox();
    expect(await screen.findByText('Nothing to check yet')).toBeOnTheScreen();
  });

  test('saved alerts are shown after an offline launch', async () => {
    const services = await renderInbox([buildTicketNewAlert()]);
    screen.unmount();
    services.networkStatus.setOnline(false);
    services.memoryApi.fault = 'unreachable';
    await launchApp(services);
    await openInbox();
    expect(await screen.findByText('New ticket: Fire hydrant, $115')).toBeOnTheScreen();
    expect(screen.getByText(/^You are offline\. New alerts/)).toBeOnTheScreen();
  });

  test('a failed download can be retried', async () => {
    const services = createSubscriberServices();
    services.memoryApi.fault = 'serverError';
    services.memoryApi.monitoring.addAlerts([buildTicketNewAlert()]);
    await launchApp(services);
    await openInbox();
    await screen.findByText('No saved alerts');
    services.memoryApi.fault = null;
    await pressButton('Try again');
    expect(await screen.findByText('New ticket: Fire hydrant, $115')).toBeOnTheScreen();
  });

  test('the inbox fills while the phone blocks notifications', async () => {
    await renderInbox([buildTicketNewAlert()], { storage: seedEnabledNotifications('denied') });
    expect(await screen.findByText('New ticket: Fire hydrant, $115')).toBeOnTheScreen();
    expect(screen.getByText('Open system settings')).toBeOnTheScreen();
  });
});

describe('opening an alert', () => {
  test.each([
    ['driver', 'driver:5800001', 'TLC driver license'],
    ['vehicle', 'vehicle:T123456C:NY:', 'Vehicle'],
    ['tickets', 'tickets:T123456C:NY', 'Tickets'],
    ['application', 'application:6100001', 'Application status'],
  ] as const)(
    'an issue of the %s check opens its result',
    async (checkKind, queryKey, expectedTitle) => {
      await renderInbox([buildStatusIssueAlert({ checkKind, queryKey })], {
        profile: { mode: 'both', applicationNumber: '6100001' },
      });
      await pressButton(/^Unread/);
      expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    },
  );

  test("an alert about a former plate does not open the current plate's tickets", async () => {
    await renderInbox([buildTicketNewAlert({ queryKey: 'tickets:T100001C:NY' })]);
    await pressButton(/No longer in your profile/);
    expect(await screen.findByText(/in your profile: T100001C \(NY\)/)).toBeOnTheScreen();
    expect(screen.queryByText('Total due', { includeHiddenElements: true })).toBeNull();
  });

  test('the alert of an elapsed reminder opens its deadline', async () => {
    const services = createSubscriberServices();
    await saveDeadline(services.database, dueDeadline);
    await launchSubscriberApp(services);
    await openInbox();
    await pressButton(/Defensive driving/);
    expect(await screen.findByDisplayValue('Defensive driving')).toBeOnTheScreen();
  });
});

describe('tapping a notification', () => {
  test('a push that is tapped offline opens its result only after the download', async () => {
    const { memoryApi, networkStatus, push } = await launchSubscriberApp();
    const alert = buildStatusIssueAlert();
    act(() => networkStatus.setOnline(false));
    memoryApi.monitoring.addAlerts([alert]);
    act(() => push.tapNotification({ alertId: alert.id }));
    await screen.findByText('No saved alerts');
    act(() => networkStatus.setOnline(true));
    expect(await screen.findByRole('heading', { name: 'TLC driver license' })).toBeOnTheScreen();
  });

  test('a push about a former license explains that it left the profile', async () => {
    const services = createSubscriberServices();
    const alert = buildStatusIssueAlert({ queryKey: 'driver:5800002' });
    services.memoryApi.monitoring.addAlerts([alert]);
    services.push.tapNotification({ alertId: alert.id });
    await launchApp(services);
    expect(await screen.findByText(/in your profile: License 5800002/)).toBeOnTheScreen();
  });

  test('a push whose alert the server has deleted opens the inbox', async () => {
    const services = createSubscriberServices();
    services.push.tapNotification({ alertId: 'deleted' });
    await launchApp(services);
    await waitFor(() => expect(screen.getByText('No alerts yet')).toBeOnTheScreen());
  });

  test('a reminder that launches the app marks its alert as read', async () => {
    const services = createSubscriberServices();
    await saveDeadline(services.database, dueDeadline);
    services.push.tapNotification({ deadlineId: dueDeadline.id });
    await launchApp(services);
    expect(await screen.findByDisplayValue('Defensive driving')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await listAlerts(services.database, 10)).toMatchObject([{ isRead: true }]),
    );
  });
});
