import { Screen } from '../../components/layout/Screen';

export function CircleScreen() {
  return <Screen>{null}</Screen>;
}
