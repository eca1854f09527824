import {
  SWIPE_TARGETS_BY_STATUS,
  TONE_BY_TASK_STATUS,
} from '@saidso/adapters/presenters/task-list';
import type { TaskStatus } from '@saidso/core/tasks/task';
import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { ThemedIcon } from '../../components/ThemedIcon';
import { mergeClasses } from '../../theme/merge-classes';
import { FILL_CLASS_BY_TONE } from '../../theme/tone';
import { ICON_BY_TASK_STATUS } from './task-icons';

const SWIPE_THRESHOLD_POINTS = 72;

function SwipeTarget({ status }: { status: TaskStatus }): ReactNode {
  const { t } = useTranslation('tasks');
  const tone = TONE_BY_TASK_STATUS[status];
  return (
    <View
      aria-hidden
      className={mergeClasses('w-28 items-center justify-center gap-1', FILL_CLASS_BY_TONE[tone])}
    >
      <ThemedIcon icon={ICON_BY_TASK_STATUS[status]} color={tone} />
      <AppText variant="label" color={tone}>
        {t(`statuses.${status}`)}
      </AppText>
    </View>
  );
}

interface SwipeableTaskProps {
  status: TaskStatus;
  onChangeStatus: (status: TaskStatus) => void;
  /** True from the start of a drag until the row is at rest again. */
  onSwipingChange: (isSwiping: boolean) => void;
}

/** A swipe past the threshold changes the status on release, and the row springs back. */
export function SwipeableTask({
  status,
  onChangeStatus,
  onSwipingChange,
  children,
}: PropsWithChildren<SwipeableTaskProps>): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const targets = SWIPE_TARGETS_BY_STATUS[status];
  return (
    <Swipeable
      ref={swipeable}
      leftThreshold={SWIPE_THRESHOLD_POINTS}
      rightThreshold={SWIPE_THRESHOLD_POINTS}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <SwipeTarget status={targets.right} />}
      renderRightActions={() => <SwipeTarget status={targets.left} />}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableWillOpen={(direction) => {
        swipeable.current?.close();
        onChangeStatus(targets[direction]);
      }}
    >
      {children}
    </Swipeable>
  );
}
