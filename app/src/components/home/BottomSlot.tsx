import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { PracticeTile } from '../practice/PracticeTile';
import { FollowedWalkTile } from '../walk/FollowedWalkTile';
import { OwnWalkTile } from '../walk/OwnWalkTile';

export function BottomSlot() {
  return (
    <View style={styles.row}>
      <OwnWalkTile />
      <FollowedWalkTile fallback={<PracticeTile />} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: space.md },
});
