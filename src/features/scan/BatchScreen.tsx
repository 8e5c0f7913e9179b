import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { batchToggled } from '../../state/scan';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Sheet } from '../../ui/Sheet';
import { ScanList } from './ScanList';

export function BatchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const scans = useAppSelector(state => state.scan.batch) ?? [];
  const notSaved = scans.map(scan => scan.notSaved).find(reason => reason === 'off' || reason === 'failed');

  function finish(): void {
    navigation.goBack();
    dispatch(batchToggled());
  }

  return (
    <Sheet
      title={t('scan.batch.title')}
      subtitle={t('scan.batch.count', { count: scans.length })}
      onClose={navigation.goBack}
      footer={<Button kind="primary" label={t('scan.batch.finish')} onPress={finish} />}
    >
      <ScanList scans={scans} header={notSaved && <Callout icon={Info} text={t(`result.notSaved.${notSaved}`)} />} />
    </Sheet>
  );
}
