import { Screen } from '../components/common/screen';

export function TodayScreen() {
  return <Screen title="Today">{null}</Screen>;
}
