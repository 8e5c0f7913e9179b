import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../domain/link/types';
import type { Payload } from '../domain/payload/types';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { colour, radius, space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { VerdictChip } from '../ui/VerdictChip';
import { PAYLOAD_ICONS, previewOf } from './payloadSummary';

interface Props {
  payload: Payload;
  verdict: Verdict | null;
  /** The user's own name for the code. */
  name?: string;
  pinned?: boolean;
  time?: string;
  onPress(): void;
}

/** One code in a list: History, a batch, or the codes of one picture. */
export function CodeRow({ payload, verdict, name, pinned, time, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const preview = previewOf(payload);
  const type = t(`payload.type.${payload.type}`);
  const label = [name, preview, verdict ? t(`link.verdict.${verdict}`) : type, pinned && t('history.pinned'), time]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <View style={styles.badge}>
        <Icon icon={PAYLOAD_ICONS[payload.type]} tone="accent" />
      </View>
      <View style={styles.words}>
        {!!name && (
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
        )}
        <Text variant="mono" tone={name ? 'muted' : 'text'} numberOfLines={name ? 1 : 2}>
          {preview}
        </Text>
        <View style={styles.facts}>
          {verdict ? (
            <VerdictChip verdict={verdict} />
          ) : (
            <Text variant="smallStrong" tone="muted">
              {type}
            </Text>
          )}
          {pinned && <Icon icon={Pin} tone="accent" size={16} />}
          {time && (
            <Text variant="small" tone="muted">
              {time}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.m },
  badge: { padding: space.m, borderRadius: radius.s + 4, backgroundColor: colour.surface },
  words: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
});
