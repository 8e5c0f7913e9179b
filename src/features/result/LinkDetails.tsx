import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { revealHidden } from '../../domain/link/hiddenCharacters';
import { FINDING_WEIGHTS, type Finding, type LinkCheck } from '../../domain/link/types';
import { translateWith } from '../../locales/translateWith';
import { Callout } from '../../ui/Callout';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { space } from '../../ui/theme';
import { VERDICT_ICONS } from '../../ui/verdicts';
import { CopyableText } from './CopyableText';
import { HostName } from './HostName';

const MOST_EVIDENCE_LENGTH = 260;

function Destination({ link, isInner }: { link: LinkCheck; isInner?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { address, text } = link;
  const href = address && link.canOpen ? address.href : text;
  return (
    <CopyableText
      label={t(isInner ? 'result.leadsOnTo' : 'result.destination')}
      text={revealHidden(href)}
      copied={href}
    >
      <View style={styles.host}>
        {isInner && <Callout icon={CornerDownRight} text={t('result.leadsOnTo')} />}
        {!!address?.host && <HostName address={address} />}
      </View>
    </CopyableText>
  );
}

function FindingRow({ finding: { code, evidence = {} } }: { finding: Finding }): ReactElement {
  const { t } = useTranslation();
  const level = FINDING_WEIGHTS[code] === 'danger' ? 'danger' : 'caution';
  const values = Object.fromEntries(
    Object.entries(evidence).map(([name, value]) => [name, revealHidden(value.slice(0, MOST_EVIDENCE_LENGTH))]),
  );
  return (
    <Row
      icon={VERDICT_ICONS[level]}
      iconTone={level}
      label={t(`link.finding.${code}.title`)}
      detail={translateWith(t, `link.finding.${code}.detail`, values)}
    />
  );
}

/** Where a link leads, through every wrapper, and what was found on the way. `children` is a first row. */
export function LinkDetails({ link, children }: { link: LinkCheck; children?: ReactNode }): ReactElement {
  const hops = [link];
  for (let { inner } = link; inner; inner = inner.inner) hops.push(inner);
  return (
    <Card>
      {children}
      {hops.map((hop, index) => (
        <Destination key={index} link={hop} isInner={index > 0} />
      ))}
      {link.findings.map(finding => (
        <FindingRow key={finding.code} finding={finding} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  host: { gap: space.xs, paddingHorizontal: space.l, paddingTop: space.l, marginBottom: -space.s },
});
