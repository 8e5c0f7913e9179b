import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import type { Scan } from '../../state/scan';
import { present } from '../../state/scanFlow';
import { space } from '../../ui/theme';
import { CodeRow } from '../CodeRow';

export function ScanList({ scans, header }: { scans: Scan[]; header?: ReactElement }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function open(scan: Scan): void {
    dispatch(present(scan));
    navigation.navigate('Result');
  }

  return (
    <FlatList
      data={scans}
      keyExtractor={({ code }) => code.format + code.text}
      ListHeaderComponent={header}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <CodeRow
          payload={item.description.payload}
          verdict={item.description.link?.verdict ?? null}
          onPress={() => open(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.l },
});
