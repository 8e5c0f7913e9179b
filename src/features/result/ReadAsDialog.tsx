import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePayload } from '../../domain/payload/parsePayload';
import { CHARACTER_SETS, readAs } from '../../domain/payload/characterSets';
import { useAppDispatch } from '../../state/hooks';
import type { Scan } from '../../state/scan';
import { reread } from '../../state/scanFlow';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { previewOf } from '../payloadSummary';

/** Each character set shows what it makes of the bytes, so the user picks by sight and not by name. */
export function ReadAsDialog({ scan, onClose }: { scan: Scan; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Dialog
      title={t('payload.readAs')}
      onDismiss={onClose}
      buttons={<Button label={t('common.cancel')} onPress={onClose} />}
    >
      <Card>
        {CHARACTER_SETS.map(name => {
          const code = readAs(scan.code, name);
          const choose = (): void => void dispatch(reread(scan, code)).then(onClose);
          return <Row key={name} label={name} detail={previewOf(parsePayload(code))} onPress={choose} />;
        })}
      </Card>
    </Dialog>
  );
}
