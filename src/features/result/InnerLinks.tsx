import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LinkCheck } from '../../domain/link/types';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { VerdictChip } from '../../ui/VerdictChip';
import { LinkDetails } from './LinkDetails';
import { OpenLink } from './OpenLink';

const AT_A_TIME = 10;

/** The links inside a text, contact, event or message, each with its own verdict. */
export function InnerLinks({ links, onOpen }: { links: LinkCheck[]; onOpen(href: string): void }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <View style={styles.list}>
      <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
        {t('result.innerLinks')}
      </Text>
      {links.slice(0, shown).map((link, index) => (
        <View key={index} style={styles.list}>
          <LinkDetails link={link}>
            <View style={styles.verdict}>
              <VerdictChip verdict={link.verdict} />
            </View>
          </LinkDetails>
          <OpenLink link={link} isMain={false} onOpen={onOpen} />
        </View>
      ))}
      {links.length > shown && (
        <Button kind="quiet" label={t('result.moreLinks')} onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  title: { paddingHorizontal: space.xs },
  verdict: { paddingHorizontal: space.l, paddingVertical: space.m },
});
