import { Screen } from '../components/common/screen';

export function RequestsScreen() {
  return <Screen title="Requests">{null}</Screen>;
}
