import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** A card of rows, separated by inset hairlines. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="overflow-hidden rounded-lg border border-border bg-surface">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View className="ml-4 h-px bg-border" />}
          {row}
        </>
      ))}
    </View>
  );
}
