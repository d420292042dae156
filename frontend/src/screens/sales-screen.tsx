import { Screen } from '../components/common/screen';

export function SalesScreen() {
  return <Screen title="Sales">{null}</Screen>;
}
