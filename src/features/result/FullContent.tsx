import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Code } from '../../domain/code';
import { revealHidden, revealHiddenInProse } from '../../domain/link/hiddenCharacters';
import { hexOf } from '../../domain/payload/characterSets';
import { maskedText } from '../../domain/payload/secrets';
import type { Payload } from '../../domain/payload/types';
import { Card } from '../../ui/Card';
import { CopyableText } from './CopyableText';
import { RevealButton, type Secret } from './RevealButton';

/** The payload exactly as it is in the code. */
export function FullContent({ code, payload, secret }: { code: Code; payload: Payload; secret: Secret }): ReactElement {
  const { t } = useTranslation();
  const whole = payload.type === 'text' && payload.isBinary ? hexOf(code) : code.text;
  const masked = maskedText(whole);
  const reveal = payload.type === 'url' || payload.type === 'applink' ? revealHidden : revealHiddenInProse;
  const control = masked !== whole && payload.type !== 'wifi' && <RevealButton {...secret} />;
  return (
    <Card title={t('result.content')}>
      <CopyableText
        label={t('result.content')}
        text={reveal(secret.revealed ? whole : masked)}
        copied={whole}
        control={control}
      />
    </Card>
  );
}
