import { Screen } from '../components/common/screen';

export function UploadScreen() {
  return <Screen title="Upload">{null}</Screen>;
}
