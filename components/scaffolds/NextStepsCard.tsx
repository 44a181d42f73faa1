import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import type { ScaffoldOverview } from '@/domain/overview';
import { listNextSteps } from '@/domain/statusExplanation';
import { useTheme } from '@/hooks/useTheme';
import type { Site } from '@/types/records';

import { CallErectorButton } from './CallErectorButton';
import { InspectorNotice } from './InspectorNotice';

export function NextStepsCard({ overview, site }: { overview: ScaffoldOverview; site: Site }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const steps = listNextSteps(overview);
  if (steps.length === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t(overview.validUntil ? 'scaffolds.steps.againTitle' : 'scaffolds.steps.title')}
      </Text>
      {steps.map((step, index) => {
        const tone = index === 0 ? 'accent' : 'grey';
        return (
          <View key={step} accessible style={styles.step}>
            <View style={[styles.number, { backgroundColor: tones[tone].tint }]}>
              <Text variant="captionBold" color={tone}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.text}>{t(`scaffolds.steps.${step}`)}</Text>
          </View>
        );
      })}
      <InspectorNotice site={site} />
      <CallErectorButton scaffold={overview.scaffold} />
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  text: { flex: 1 },
});
