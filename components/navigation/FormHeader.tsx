import { useNavigation } from '@react-navigation/native';

import { Header, type HeaderProps } from '@/components/ui/Header';

/** The header of every form. Its cross goes back, which `useDiscardGuard` can intercept. */
export function FormHeader(props: Pick<HeaderProps, 'title' | 'subtitle' | 'progress'>) {
  const navigation = useNavigation();
  return <Header {...props} onClose={() => navigation.goBack()} />;
}
