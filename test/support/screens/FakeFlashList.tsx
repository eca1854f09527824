import { Fragment } from 'react';
import { View } from 'react-native';

/** Renders every row at once. */
export function FakeFlashList({
  data,
  keyExtractor,
  renderItem,
  ListHeaderComponent,
  ListFooterComponent,
}) {
  return (
    <View>
      {ListHeaderComponent}
      {data.map((item, index) => (
        <Fragment key={keyExtractor?.(item, index) ?? index}>
          {renderItem({ item, index })}
        </Fragment>
      ))}
      {ListFooterComponent}
    </View>
  );
}
