import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../state/hooks';
import { choicesOffered, type Scan } from '../../state/scan';
import { present } from '../../state/scanFlow';

/** One scan opens its result. Several open a list: the app never picks for the user. */
export function useShowScans(): (scans: Scan[]) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return scans => {
    if (scans.length === 1) {
      dispatch(present(scans[0]));
      navigation.navigate('Result');
    } else {
      dispatch(choicesOffered(scans));
      navigation.navigate('Choose');
    }
  };
}
