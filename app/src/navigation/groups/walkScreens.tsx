import { OwnWalkScreen } from '../../screens/walk/OwnWalkScreen';
import { WalkDetailScreen } from '../../screens/walk/WalkDetailScreen';
import { WalkPinScreen } from '../../screens/walk/WalkPinScreen';
import { Stack } from '../routes';

export const walkScreens = (
  <>
    <Stack.Screen name="OwnWalk" component={OwnWalkScreen} />
    <Stack.Screen name="WalkDetail" component={WalkDetailScreen} />
    <Stack.Screen name="WalkPin" component={WalkPinScreen} />
  </>
);
