import { SECOND_MS } from '@bavn/protocol';
import { useEffect, useState } from 'react';
import type { OperatingSystem } from '../device/startOperatingSystem';
import { useDeviceState } from '../device/useDeviceState';
import { AppIcon } from './AppIcon';

const HEADS_UP_DURATION_MS = 6 * SECOND_MS;

interface CardProps {
  content: { title: string; body: string };
  onOpen: () => void;
}

function NotificationCard({ content, onOpen }: CardProps) {
  return (
    <button className="notification" onClick={onOpen}>
      <AppIcon />
      <span>
        <strong>{content.title}</strong>
        {content.body}
      </span>
    </button>
  );
}

export function NotificationList({ system }: { system: OperatingSystem }) {
  const { device, notificationCenter } = system;
  const { notifications, backgroundTask } = useDeviceState(device);
  return (
    <div className="notification-list">
      {notifications.map(notification => (
        <NotificationCard
          key={notification.id}
          content={notification}
          onOpen={() => notificationCenter.openNotification(notification)}
        />
      ))}
      {backgroundTask && (
        <NotificationCard
          content={backgroundTask}
          onOpen={() => device.updateState({ appState: 'foreground' })}
        />
      )}
      {notifications.length === 0 && !backgroundTask && <p>No notifications</p>}
    </div>
  );
}

export function HeadsUpNotification({ system }: { system: OperatingSystem }) {
  const { device, notificationCenter } = system;
  const { notifications } = useDeviceState(device);
  const [arrival, setArrival] = useState<{ id: string } | null>(null);

  useEffect(
    () => notificationCenter.arrivals.subscribe(setArrival),
    [notificationCenter],
  );
  useEffect(() => {
    const timer = setTimeout(() => setArrival(null), HEADS_UP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [arrival]);

  const notification = notifications.find(({ id }) => id === arrival?.id);
  return (
    notification && (
      <div className="heads-up">
        <NotificationCard
          content={notification}
          onOpen={() => notificationCenter.openNotification(notification)}
        />
      </div>
    )
  );
}
