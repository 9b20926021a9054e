import { StyleSheet, View } from 'react-native';
import { StepLabel } from '../../components/join/StepLabel';
import { NewPinForm } from '../../components/pin/NewPinForm';
import { space } from '../../theme/metrics';

export function PinSetupScreen() {
  const header = (
    <View style={styles.header}>
      <StepLabel stepNumber={1} />
    </View>
  );
  return <NewPinForm header={header} kind="first" />;
}

const styles = StyleSheet.create({ header: { paddingBottom: space.lg } });
