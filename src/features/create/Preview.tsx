import QrCode from 'lucide-react-native/icons/qr-code';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { encodeQr, QR_CAPACITY } from '../../domain/make/encodeQr';
import { CodePicture } from '../../ui/CodePicture';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colour, radius, space } from '../../ui/theme';

export function Preview({ text, size }: { text: string | null; size: number }): ReactElement {
  const { t } = useTranslation();
  // A keystroke shows before its code is drawn.
  const drawn = useDeferredValue(text);
  const matrix = useMemo(() => (drawn === null ? null : encodeQr(drawn)), [drawn]);

  if (matrix && matrix !== 'TOO_LONG') return <CodePicture matrix={matrix} label={t('create.preview')} width={size} />;
  return (
    <View style={[styles.blank, { minHeight: size }]}>
      <Icon icon={QrCode} tone={matrix ? 'danger' : 'muted'} size={32} />
      <Text role={matrix ? 'alert' : undefined} variant="small" tone={matrix ? 'danger' : 'muted'} centred>
        {matrix ? t('create.tooLong', { limit: QR_CAPACITY.M }) : t('create.waiting')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.s,
    borderRadius: radius.m,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colour.hairline,
  },
});
