import { Screen } from '../components/common/screen';

export function ScoutingScreen() {
  return <Screen title="Scouting">{null}</Screen>;
}
