import { Screen } from '../../components/layout/Screen';

export function HistoryScreen() {
  return <Screen>{null}</Screen>;
}
