import { Screen } from '../../components/layout/Screen';

export function WelcomeScreen() {
  return <Screen>{null}</Screen>;
}
