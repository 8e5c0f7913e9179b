import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Puzzle from 'lucide-react-native/icons/puzzle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FORMAT_NAMES } from '../../domain/code';
import { useAppSelector } from '../../state/hooks';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Sheet } from '../../ui/Sheet';
import { PAYLOAD_ICONS } from '../payloadSummary';
import { useOpenLink } from '../useOpenLink';
import { FullContent } from './FullContent';
import { InnerLinks } from './InnerLinks';
import { LinkDetails } from './LinkDetails';
import { OpenLink } from './OpenLink';
import { PayloadActions } from './payloads/PayloadActions';
import { PayloadFields } from './payloads/PayloadFields';
import { RecordActions } from './RecordActions';
import { VerdictBanner } from './VerdictBanner';

export function ResultScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const scan = useAppSelector(state => state.scan.current);
  const [revealed, setRevealed] = useState(false);
  if (!scan) return null;

  const { code, description, record, notSaved } = scan;
  const { payload, link, innerLinks } = description;
  const type = t(`payload.type.${payload.type}`);
  const secret = { revealed, toggle: () => setRevealed(!revealed) };
  const open = (href: string): void => void openLink(scan, href);
  const scanNext = (): void => navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true });
  // The destination card is the whole content, unless parsing changed more than a final slash.
  const isShownWhole =
    !!link && [code.text, `${code.text}/`].includes(link.canOpen && link.address ? link.address.href : link.text);

  return (
    <Sheet
      icon={PAYLOAD_ICONS[payload.type]}
      title={record?.name || type}
      subtitle={
        [record?.name && type, scan.source !== 'typed' && FORMAT_NAMES[code.format]].filter(Boolean).join(' · ') ||
        undefined
      }
      onClose={navigation.goBack}
      footer={<Button icon={ScanLine} label={t('result.next')} onPress={scanNext} />}
    >
      <Body>
        {code.part && (
          <Callout
            icon={Puzzle}
            tone="caution"
            text={t('result.part', { number: code.part.index + 1, total: code.part.count })}
          />
        )}
        {link && <VerdictBanner verdict={link.verdict} />}
        {link && <LinkDetails link={link} />}
        {link && <OpenLink link={link} isMain onOpen={open} />}
        {!link && <PayloadFields description={description} secret={secret} />}
        {payload.type === 'text' && <FullContent code={code} payload={payload} secret={secret} />}
        {!link && !code.part && <PayloadActions scan={scan} />}
        {innerLinks.length > 0 && <InnerLinks links={innerLinks} onOpen={open} />}
        {payload.type !== 'text' && !isShownWhole && <FullContent code={code} payload={payload} secret={secret} />}
        {scan.firstVisit && <Callout icon={Info} text={t('result.firstVisit')} />}
        {scan.rivalSites && <Callout icon={Info} text={t('result.rivalSites')} />}
        {notSaved && (
          <Callout
            icon={Info}
            tone={notSaved === 'failed' ? 'caution' : 'muted'}
            text={t(`result.notSaved.${notSaved}`)}
          />
        )}
        <RecordActions scan={scan} />
      </Body>
    </Sheet>
  );
}
