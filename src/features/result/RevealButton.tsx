import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';

/** One switch for every masked value on the sheet. */
export interface Secret {
  revealed: boolean;
  toggle(): void;
}

export function RevealButton({ revealed, toggle }: Secret): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      label={t(revealed ? 'payload.conceal' : 'payload.reveal')}
      onPress={toggle}
    />
  );
}
