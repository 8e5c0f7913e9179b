import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../domain/link/types';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './theme';
import { VERDICT_ICONS } from './verdicts';

export function VerdictChip({ verdict }: { verdict: Verdict }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.chip}>
      <Icon icon={VERDICT_ICONS[verdict]} tone={verdict} size={16} />
      <Text variant="smallStrong" tone={verdict}>
        {t(`link.verdict.${verdict}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
