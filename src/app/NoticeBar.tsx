import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { translateWith } from '../locales/translateWith';
import { device } from '../platform/device';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { dismissNotice, type Notice } from '../state/notice';
import { Rise } from '../ui/Rise';
import { Text } from '../ui/Text';
import { colour, column, radius, space, TOUCH } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const LEAST_MS = 2500;
const MS_PER_CHARACTER = 70;
const MS_TO_ACT = 5000;

function Message({ notice: { key, values, action } }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const text = translateWith(t, key, values);

  useEffect(() => {
    device.announce(text);
    const time = LEAST_MS + text.length * MS_PER_CHARACTER + (action ? MS_TO_ACT : 0);
    const timer = setTimeout(() => dispatch(dismissNotice()), time);
    return () => clearTimeout(timer);
  }, [text, action, dispatch]);

  function act(): void {
    dispatch(dismissNotice());
    action?.run();
  }

  return (
    <Rise style={[styles.bar, !action && styles.passive]}>
      <Text variant="strong" tone="onFill" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable label={t(action.key)} onPress={act} style={styles.action}>
          <Text variant="strong" tone="onFill" style={styles.underlined}>
            {t(action.key)}
          </Text>
        </Touchable>
      )}
    </Rise>
  );
}

/** Every screen has one, because a native modal covers whatever lies outside it. */
export function NoticeBar(): ReactElement | null {
  const notice = useAppSelector(state => state.notice);
  const focused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  if (!notice || !focused) return null;
  return (
    <View style={[styles.dock, { bottom: bottom + TOUCH + space.xxl }]}>
      <Message notice={notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: space.l, right: space.l, pointerEvents: 'box-none' },
  bar: {
    ...column,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.m,
    backgroundColor: colour.text,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingHorizontal: space.l, paddingVertical: space.m },
  action: { maxWidth: '60%', justifyContent: 'center', paddingHorizontal: space.l },
  underlined: { textDecorationLine: 'underline' },
});
