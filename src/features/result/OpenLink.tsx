import Ban from 'lucide-react-native/icons/ban';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { withoutTracking } from '../../domain/link/tracking';
import type { LinkCheck } from '../../domain/link/types';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Confirm } from '../../ui/Confirm';
import { LinkDetails } from './LinkDetails';

interface Props {
  link: LinkCheck;
  /** False for a link inside another payload, whose own action comes first. */
  isMain: boolean;
  onOpen(href: string): void;
}

/** The only way from a sheet to the browser. A dangerous link takes a second, separate tap. */
export function OpenLink({ link, isMain, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<string | null>(null);
  const { address, verdict } = link;
  if (!address || !link.canOpen) return <Callout icon={Ban} text={t('result.cannotOpen')} />;

  const clean = withoutTracking(address);
  const open = (href: string): void => (verdict === 'danger' ? setAsked(href) : onOpen(href));
  const kind = verdict === 'danger' ? 'danger' : isMain ? 'primary' : 'secondary';
  return (
    <>
      <Button kind={kind} icon={ExternalLink} label={t('result.open')} onPress={() => open(address.href)} />
      {clean && <Button icon={EyeOff} label={t('result.openClean')} onPress={() => open(clean)} />}
      {asked && (
        <Confirm
          title={t('result.confirm.title')}
          refusal={t('result.confirm.stay')}
          action={t('result.confirm.open')}
          run={() => onOpen(asked)}
          onClose={() => setAsked(null)}
        >
          <LinkDetails link={link} />
        </Confirm>
      )}
    </>
  );
}
