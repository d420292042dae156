import { Screen } from '../components/common/screen';

export function PhotoScreen() {
  return <Screen title="Photo">{null}</Screen>;
}
