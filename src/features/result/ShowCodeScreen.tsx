import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FORMAT_NAMES, type Code } from '../../domain/code';
import type { Matrix } from '../../domain/make/matrix';
import { parsePayload } from '../../domain/payload/parsePayload';
import { Body } from '../../ui/Body';
import { CodePicture } from '../../ui/CodePicture';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { colour, space } from '../../ui/theme';
import { previewOf } from '../payloadSummary';
import { readsBack } from '../readsBack';
import type { Routes } from '../routes';

/** A code that scans as something else at the till is worse than none. */
async function drawExactly(code: Code): Promise<Matrix | 'failed'> {
  const matrix = (await import('../../domain/make/redraw')).redraw(code);
  return (await readsBack(matrix, code)) ? matrix : 'failed';
}

export function ShowCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { code, title } = useRoute<RouteProp<Routes, 'ShowCode'>>().params;
  const [matrix, setMatrix] = useState<Matrix | 'failed'>();
  useEffect(() => void drawExactly(code).then(setMatrix, () => setMatrix('failed')), [code]);

  return (
    <Sheet title={title} onClose={navigation.goBack}>
      <Body>
        <View style={styles.stage}>
          {!matrix && <ActivityIndicator aria-label={t('history.loading')} color={colour.accent} />}
          {matrix === 'failed' && <EmptyState icon={CircleAlert} title={t('result.drawFailed')} />}
          {matrix && matrix !== 'failed' && (
            <CodePicture
              matrix={matrix}
              label={t('result.codePicture', { format: FORMAT_NAMES[code.format] })}
              width="100%"
            />
          )}
          <Text variant="mono" centred>
            {previewOf(parsePayload(code))}
          </Text>
        </View>
      </Body>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.l },
});
