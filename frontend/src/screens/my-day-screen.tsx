import { Screen } from '../components/common/screen';

export function MyDayScreen() {
  return <Screen title="MyDay">{null}</Screen>;
}
