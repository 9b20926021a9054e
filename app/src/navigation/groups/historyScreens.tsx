import { AlarmHistoryScreen } from '../../screens/history/AlarmHistoryScreen';
import { Stack } from '../routes';

export const historyScreens = (
  <Stack.Screen name="AlarmHistory" component={AlarmHistoryScreen} />
);
