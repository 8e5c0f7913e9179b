import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unicodeOf } from '../../domain/link/address';
import { revealHidden } from '../../domain/link/hiddenCharacters';
import type { Address } from '../../domain/link/types';
import { Text } from '../../ui/Text';

/** The host in bold. Its registrable domain, the only part that its owner cannot choose freely, stands out. */
export function HostName({ address: { host, unicodeHost, site } }: { address: Address }): ReactElement {
  const { t } = useTranslation();
  const start = Math.max(0, unicodeHost.lastIndexOf(unicodeOf(site)));
  return (
    <>
      <Text variant="host" tone="muted" selectable>
        {revealHidden(unicodeHost.slice(0, start))}
        <Text variant="host" style={start > 0 && { textDecorationLine: 'underline' }}>
          {revealHidden(unicodeHost.slice(start))}
        </Text>
      </Text>
      {unicodeHost !== host && (
        <Text variant="small" tone="muted">
          {t('result.asciiHost', { host })}
        </Text>
      )}
    </>
  );
}
