import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCsv, toJson } from '../../domain/history/exportFile';
import { fromJson, MOST_IMPORT_MEGABYTES } from '../../domain/history/importFile';
import { MOST_RECORDS } from '../../domain/history/record';
import { maskedText } from '../../domain/payload/secrets';
import { translateWith } from '../../locales/translateWith';
import { files } from '../../platform/files';
import { openHistory } from '../../state/history/open';
import { planImport } from '../../state/history/transfer';
import { useAppDispatch } from '../../state/hooks';
import { showNotice } from '../../state/notice';
import { Body } from '../../ui/Body';
import { Callout } from '../../ui/Callout';
import { Card } from '../../ui/Card';
import { Confirm, type Question } from '../../ui/Confirm';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { useHandoff } from '../useHandoff';

const EXPORTS = { json: { write: toJson, mimeType: 'application/json' }, csv: { write: toCsv, mimeType: 'text/csv' } };

export function ManageHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useHandoff();
  const [question, setQuestion] = useState<Question | null>(null);
  const [refusal, setRefusal] = useState('');

  async function exportAs(kind: keyof typeof EXPORTS): Promise<void> {
    const records = await (await openHistory()).all();
    const { write, mimeType } = EXPORTS[kind];
    const name = `offline-qr-history-${new Date().toISOString().slice(0, 10)}.${kind}`;
    const share = (): void =>
      void attempt(
        () => files.share({ name, mimeType, bytes: utf8fromStringLoose(write(records)) }),
        'history.export.failed',
      );
    const count = records.filter(({ rawText }) => maskedText(rawText) !== rawText).length;
    if (count === 0) return share();
    setQuestion({
      title: t('history.export.title'),
      text: t('history.export.passwords', { count }),
      action: t('history.export.anyway'),
      run: share,
    });
  }

  async function importFile(): Promise<void> {
    setRefusal('');
    const bytes = await files.pick(MOST_IMPORT_MEGABYTES * 1e6);
    if (!bytes) return;
    if (bytes === 'too-large') return setRefusal(t('history.import.tooLarge', { megabytes: MOST_IMPORT_MEGABYTES }));
    const file = fromJson(bytes);
    if ('refusal' in file) return setRefusal(translateWith(t, `history.import.${file.refusal}`, file));
    const history = await openHistory();
    const { entries, skipped, dropped } = await planImport(history, file.records);
    const merge = (): void =>
      void attempt(async () => {
        await history.insert(entries);
        dispatch(showNotice({ key: 'history.import.done', values: { added: entries.length, skipped } }));
        navigation.goBack();
      }, 'history.writeFailed');
    if (dropped === 0) return merge();
    const text = t('history.import.drops', { count: dropped, limit: MOST_RECORDS });
    setQuestion({ title: t('history.import.title'), text, action: t('history.import.anyway'), run: merge });
  }

  function askToClear(): void {
    const run = (): void =>
      void attempt(async () => (await openHistory()).clear().then(navigation.goBack), 'history.writeFailed');
    setQuestion({
      title: t('history.clear.title'),
      text: t('history.clear.text'),
      action: t('history.clear.action'),
      run,
    });
  }

  return (
    <Sheet title={t('history.manage')} onClose={navigation.goBack}>
      <Body>
        {!!refusal && <Callout icon={CircleAlert} tone="danger" text={`${refusal} ${t('history.import.unchanged')}`} />}
        <Callout icon={Lock} text={t('history.noBackup')} />
        <Card>
          <Row
            icon={FileText}
            label={t('history.export.json')}
            detail={t('history.export.jsonDetail')}
            onPress={() => void attempt(() => exportAs('json'), 'history.export.failed')}
          />
          <Row
            icon={Table}
            label={t('history.export.csv')}
            detail={t('history.export.csvDetail')}
            onPress={() => void attempt(() => exportAs('csv'), 'history.export.failed')}
          />
          <Row
            icon={Download}
            label={t('history.import.label')}
            detail={t('history.import.detail')}
            onPress={() => void attempt(importFile, 'history.import.failed')}
          />
        </Card>
        <Card>
          <Row icon={Trash} iconTone="danger" label={t('history.clear.label')} onPress={askToClear} />
        </Card>
      </Body>
      {question && <Confirm {...question} onClose={() => setQuestion(null)} />}
    </Sheet>
  );
}
