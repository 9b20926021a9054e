import { AddContactScreen } from '../../screens/circle/AddContactScreen';
import { InviteCodeScreen } from '../../screens/circle/InviteCodeScreen';
import { Stack } from '../routes';

export const circleScreens = (
  <>
    <Stack.Screen name="AddContact" component={AddContactScreen} />
    <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
  </>
);
