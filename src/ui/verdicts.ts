import type { LucideIcon } from 'lucide-react-native';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Verdict } from '../domain/link/types';

/** Green and amber are equally bright, so the shapes must differ. */
export const VERDICT_ICONS: Record<Verdict, LucideIcon> = {
  safe: ShieldCheck,
  caution: TriangleAlert,
  danger: OctagonX,
};
