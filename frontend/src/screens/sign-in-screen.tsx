import { PillButton } from '../components/common/pill-button';
import { enterDemo } from '../services/auth-service';

export function SignInScreen() {
  return <PillButton onPress={enterDemo}>Try the demo</PillButton>;
}
