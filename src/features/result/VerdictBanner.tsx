import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../domain/link/types';
import { device } from '../../platform/device';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colour, radius, space } from '../../ui/theme';
import { VERDICT_ICONS } from '../../ui/verdicts';

export function VerdictBanner({ verdict }: { verdict: Verdict }): ReactElement {
  const { t } = useTranslation();
  const label = t(`link.verdict.${verdict}`);
  const summary = t(`result.summary.${verdict}`);
  useEffect(() => device.announce(label), [label]);

  return (
    <View
      accessible
      role="summary"
      aria-label={label}
      accessibilityHint={summary}
      style={[styles.banner, { backgroundColor: colour[verdict] }]}
    >
      <View style={styles.headline}>
        <Icon icon={VERDICT_ICONS[verdict]} tone="onFill" size={34} />
        <Text variant="display" tone="onFill">
          {label}
        </Text>
      </View>
      <Text variant="smallStrong" tone="onFill">
        {summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.xs, padding: space.l, borderRadius: radius.m },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.m },
});
