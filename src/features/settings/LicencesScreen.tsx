import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import licences from './generated/licences.json';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [opened, setOpened] = useState('');
  return (
    <Sheet title={t('settings.licences')} onClose={navigation.goBack}>
      <FlatList
        data={licences.packages}
        extraData={opened}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, licence, text } }) => (
          <>
            <Row
              label={name}
              detail={licence}
              aria-expanded={name === opened}
              onPress={() => setOpened(name === opened ? '' : name)}
            />
            {name === opened && (
              <Text variant="small" tone="muted" style={styles.text}>
                {licences.texts[text]}
              </Text>
            )}
          </>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.l, paddingBottom: space.l },
});
