import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';
import { type ContentColor, TEXT_CLASS_BY_COLOR } from '../theme/tone';

const CLASS_BY_VARIANT = {
  display: 'font-bold text-2xl',
  title: 'font-bold text-xl',
  barTitle: 'font-bold text-lg',
  rowTitle: 'font-semibold text-base',
  body: 'font-normal text-base',
  detail: 'font-normal text-md',
  label: 'font-semibold text-sm',
  caption: 'font-normal text-sm',
  badge: 'font-medium text-xs',
};

export interface AppTextProps extends TextProps {
  variant?: keyof typeof CLASS_BY_VARIANT;
  color?: ContentColor;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  className,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      className={mergeClasses(CLASS_BY_VARIANT[variant], TEXT_CLASS_BY_COLOR[color], className)}
      {...props}
    />
  );
}
