import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { toLocalDate } from '../../../src/domain/calendar';
import { toTimeText } from '../../../src/domain/localTime';
import type { LocalNotification } from '../../../src/services/reminders/notifier';
import { Chip } from '../../../src/shared/components/Chip';
import { ChipGroup, type DevSectionProps, OptionGroup } from '../DevSection';

const MAX_LISTED_COUNT = 5;

function describeNotification({ wallTime, body }: LocalNotification): string {
  return `${toLocalDate(wallTime.day)} ${toTimeText(wallTime.minuteOfDay)} · ${body}`;
}

/** A phone uses its real notifications, so this controls only the browser preview. */
export function NotificationSection({ environment }: DevSectionProps): ReactElement | null {
  const { notifier } = environment.standIns;
  const { reminders, reportError } = environment.services;
  const permissions = useStore(notifier.state);
  const [scheduled, setScheduled] = useState(notifier.getScheduled);

  function refreshSchedule() {
    reminders.reconcile().then(() => setScheduled(notifier.getScheduled()), reportError);
  }

  function updatePermissions(changes: Partial<typeof permissions>) {
    notifier.state.setState(changes);
    refreshSchedule();
  }

  if (Platform.OS !== 'web') return null;
  return (
    <>
      <OptionGroup
        title="Notification permission"
        options={['undetermined', 'granted', 'denied']}
        selected={permissions.permissionStatus}
        onSelect={(permissionStatus) => updatePermissions({ permissionStatus })}
      />
      <OptionGroup
        title="Answer to the permission prompt"
        options={['granted', 'denied']}
        selected={permissions.promptAnswer}
        onSelect={(promptAnswer) => updatePermissions({ promptAnswer })}
      />
      <OptionGroup
        title="Exact alarms"
        options={['notRequired', 'granted', 'denied']}
        selected={permissions.exactAlarmStatus}
        onSelect={(exactAlarmStatus) => updatePermissions({ exactAlarmStatus })}
      />
      <ChipGroup title={`Scheduled notifications: ${scheduled.length}`}>
        <Chip label="Refresh" onPress={refreshSchedule} />
      </ChipGroup>
      {scheduled.slice(0, MAX_LISTED_COUNT).map((notification) => (
        <ChipGroup
          key={notification.id}
          title={notification.title}
          footnote={describeNotification(notification)}
        >
          <Chip label="Tap" onPress={() => notifier.respond({ action: 'open', notification })} />
          {notification.checkIn !== null && (
            <Chip
              label="Check-in action"
              onPress={() => notifier.respond({ action: 'checkIn', notification })}
            />
          )}
        </ChipGroup>
      ))}
    </>
  );
}
