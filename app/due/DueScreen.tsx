import { TabHeader } from '@/components/navigation/TabHeader';
import { Screen } from '@/components/ui/Screen';

export function DueScreen() {
  return <Screen header={<TabHeader />}>{null}</Screen>;
}
