import { Screen } from '../components/common/screen';

export function EventScreen() {
  return <Screen title="Event">{null}</Screen>;
}
