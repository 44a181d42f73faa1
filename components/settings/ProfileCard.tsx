import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useSnapshot';
import { joinDetails } from '@/utils/formatText';

export function ProfileCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { name, company, role } = useProfile();
  return (
    <Card aria-label={t('settings.profile.open', { name })} onPress={onPress} style={styles.card}>
      <Avatar name={name} size={52} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {joinDetails(t(`terms.role.${role}`), company)}
        </Text>
      </View>
      <Chevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
