import type { NavigationContainerRef } from '@react-navigation/native';
import type { NotificationTarget } from '../ports/notifier';
import type { StackParams } from './routes';

/** Opens the screen of a tapped notification. Each target kind has one case. */
export function openNotificationTarget(
  navigation: NavigationContainerRef<StackParams>,
  target: NotificationTarget,
): void {
  // `pop` returns to a screen that is already in the stack, in place of adding a copy.
  const options = { pop: true };
  switch (target.kind) {
    case 'home':
      return navigation.navigate('Tabs', { screen: 'Home' }, options);
    case 'circle':
      return navigation.navigate('Tabs', { screen: 'Circle' }, options);
    case 'alarm':
      return navigation.navigate(
        'AlarmDetail',
        { alarmId: target.id },
        options,
      );
    case 'alarmHistory':
      return navigation.navigate(
        'AlarmHistory',
        { alarmId: target.id },
        options,
      );
    case 'walk':
      return navigation.navigate('WalkDetail', { walkId: target.id }, options);
  }
}
