import { Screen } from '../components/common/screen';

export function QrScreen() {
  return <Screen title="Qr">{null}</Screen>;
}
