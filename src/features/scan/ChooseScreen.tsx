import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { Callout } from '../../ui/Callout';
import { Sheet } from '../../ui/Sheet';
import { ScanList } from './ScanList';

export function ChooseScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choices = useAppSelector(state => state.scan.choices);
  const note = choices[0].rivalSites ? <Callout icon={Info} text={t('result.rivalSites')} /> : undefined;
  return (
    <Sheet
      title={t('scan.choose.title', { count: choices.length })}
      subtitle={t('scan.choose.subtitle')}
      onClose={navigation.goBack}
    >
      <ScanList scans={choices} header={note} />
    </Sheet>
  );
}
