import { Screen } from '../components/common/screen';

export function EventsScreen() {
  return <Screen title="Events">{null}</Screen>;
}
