import { Screen } from '../components/common/screen';

export function PhotosScreen() {
  return <Screen title="Photos">{null}</Screen>;
}
