import type { InsightKind } from '@saidso/contracts/analyse';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Quote from 'lucide-react-native/icons/quote';

export const ICON_BY_INSIGHT_KIND: Record<InsightKind, LucideIcon> = {
  decision: CircleCheck,
  followup: CornerDownRight,
  question: CircleQuestionMark,
  insight: Lightbulb,
  quote: Quote,
};
