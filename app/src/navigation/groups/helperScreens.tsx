import { AlarmDetailScreen } from '../../screens/alarm/AlarmDetailScreen';
import { Stack } from '../routes';

export const helperScreens = (
  <Stack.Screen
    name="AlarmDetail"
    component={AlarmDetailScreen}
    getId={({ params }) => params.alarmId}
  />
);
