import { Logo } from '@/components/ui/Logo';

export function SignInScreen() {
  return <Logo />;
}
