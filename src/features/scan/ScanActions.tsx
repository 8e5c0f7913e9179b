import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { batchToggled } from '../../state/scan';
import { Button } from '../../ui/Button';
import { Tile, Tiles } from '../../ui/Tiles';

interface Props {
  /** Batch mode needs a running camera. */
  live: boolean;
  onPickPhoto(): void;
}

export function ScanActions({ live, onPickPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const batch = useAppSelector(state => state.scan.batch);

  if (batch?.length) {
    const label = t('scan.batch.review', { count: batch.length });
    return <Button kind="primary" icon={Layers} label={label} onPress={() => navigation.navigate('Batch')} />;
  }
  return (
    <Tiles>
      <Tile icon={ImageIcon} label={t('scan.fromPhotos')} onPress={onPickPhoto} />
      <Tile icon={Link} label={t('scan.check.title')} onPress={() => navigation.navigate('CheckLink')} />
      {live && (
        <Tile
          icon={Layers}
          label={t('scan.batch.toggle')}
          role="switch"
          aria-checked={!!batch}
          lit={!!batch}
          onPress={() => dispatch(batchToggled())}
        />
      )}
    </Tiles>
  );
}
