import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { codeOf, type ScanRecord } from '../../domain/history/record';
import { parsePayload } from '../../domain/payload/parsePayload';
import { openHistory } from '../../state/history/open';
import { restore } from '../../state/history/transfer';
import { useAppDispatch } from '../../state/hooks';
import { showNotice } from '../../state/notice';
import { presentRecord } from '../../state/scanFlow';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/theme';
import { CodeRow } from '../CodeRow';
import { previewOf } from '../payloadSummary';
import { useHandoff } from '../useHandoff';
import { relativeTime } from './relativeTime';
import { SwipeAway } from './SwipeAway';

export const RecordRow = memo(function RecordRow({ record, now }: { record: ScanRecord; now: number }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useHandoff();
  const payload = useMemo(() => parsePayload(codeOf(record)), [record]);
  const when = [t(`history.source.${record.source}`), relativeTime(record.createdAt, now, i18n)];

  async function open(): Promise<void> {
    await dispatch(presentRecord(record));
    navigation.navigate('Result');
  }

  const remove = (): Promise<boolean> =>
    attempt(async () => {
      const history = await openHistory();
      await history.remove(record.id);
      const run = (): void => void attempt(() => restore(history, record), 'history.writeFailed');
      dispatch(showNotice({ key: 'history.deleted', action: { key: 'history.undo', run } }));
    }, 'history.writeFailed');

  return (
    <SwipeAway onSwiped={remove}>
      {isDragged => (
        <View style={styles.row}>
          <View style={styles.code}>
            <CodeRow
              payload={payload}
              verdict={record.verdict}
              name={record.name}
              pinned={record.pinned}
              time={when.join(' · ')}
              onPress={() => isDragged || void open()}
            />
          </View>
          <IconButton
            icon={Trash}
            tone="muted"
            label={t('history.delete', { what: record.name || previewOf(payload) })}
            onPress={() => void remove()}
          />
        </View>
      )}
    </SwipeAway>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l },
  code: { flex: 1 },
});
