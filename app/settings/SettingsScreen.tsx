import { TabHeader } from '@/components/navigation/TabHeader';
import { Screen } from '@/components/ui/Screen';

export function SettingsScreen() {
  return <Screen header={<TabHeader />}>{null}</Screen>;
}
