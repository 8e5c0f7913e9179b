import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useCopy } from '../useCopy';

interface Props {
  label: string;
  showLabel?: boolean;
  /** As it is shown, with hidden characters revealed and secrets masked. */
  text: string;
  /** As it goes to the clipboard. */
  copied: string;
  /** A control beside the copy button. */
  control?: ReactNode;
  /** What stands above the text. */
  children?: ReactNode;
}

/** A phone lays out and draws one text view in a single piece, which a very long payload would stall. */
const PIECES = /[^]{1,4000}(?![\udc00-\udfff])/g;

/** A card row of scanned text: whole, selectable and wrapping, with a copy button. */
export function CopyableText({ label, showLabel, text, copied, control, children }: Props): ReactElement {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <>
      {children}
      <View style={styles.row}>
        <View style={styles.words}>
          {showLabel && (
            <Text variant="small" tone="muted">
              {label}
            </Text>
          )}
          {text.match(PIECES)?.map((piece, index) => (
            <Text key={index} variant="mono" selectable>
              {piece}
            </Text>
          ))}
        </View>
        {control}
        <IconButton icon={Copy} label={t('payload.copyField', { field: label })} onPress={() => copy(copied)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: space.l },
  words: { flex: 1, alignSelf: 'center', paddingVertical: space.m },
});
