import { Screen } from '../../components/layout/Screen';

export function HomeScreen() {
  return <Screen>{null}</Screen>;
}
