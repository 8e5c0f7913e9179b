import type { ParseKeys } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Description } from '../../../domain/describe';
import { revealHidden, revealHiddenInProse } from '../../../domain/link/hiddenCharacters';
import { MASK } from '../../../domain/payload/secrets';
import type { Payload } from '../../../domain/payload/types';
import { Callout } from '../../../ui/Callout';
import { Card } from '../../../ui/Card';
import { CopyableText } from '../CopyableText';
import { RevealButton, type Secret } from '../RevealButton';
import { fieldRows } from './fieldRows';

/** More rows would stall the sheet. The full content below has them all. */
const MOST_ROWS = 60;

/** What a code of this kind does or grants. */
export function explanationOf(payload: Payload): ParseKeys | null {
  if (payload.type === 'otp') return payload.isExport ? 'payload.about.otpExport' : 'payload.about.otp';
  if (payload.type === 'applink' && payload.kind !== 'script') return `payload.about.${payload.kind}`;
  return payload.type === 'text' && payload.isBinary ? 'payload.about.binary' : null;
}

export function PayloadFields({
  description: { payload, warning },
  secret,
}: {
  description: Description;
  secret: Secret;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const rows = fieldRows(payload, i18n)
    .filter(([, value]) => value)
    .slice(0, MOST_ROWS);
  const explanation = explanationOf(payload);
  return (
    <>
      {warning && (
        <Callout
          icon={TriangleAlert}
          tone="caution"
          text={t(`payload.warning.${warning.code}`, { evidence: revealHidden(warning.evidence ?? '') })}
        />
      )}
      {explanation && (
        <Callout icon={Info} tone={payload.type === 'text' ? 'muted' : 'caution'} text={t(explanation)} />
      )}
      {rows.length > 0 && (
        <Card>
          {rows.map(([name, value, qualifier], index) => (
            <CopyableText
              key={index}
              showLabel
              label={t(`payload.field.${name}`) + (qualifier ? ` · ${revealHidden(qualifier)}` : '')}
              text={name === 'password' && !secret.revealed ? MASK : revealHiddenInProse(value)}
              copied={value}
              control={name === 'password' && <RevealButton {...secret} />}
            />
          ))}
        </Card>
      )}
    </>
  );
}
