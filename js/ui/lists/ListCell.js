import {useFlashListContext} from '@shopify/flash-list';
import {View} from 'react-native';

/**
 * A FlashList CellRendererComponent. FlashList throws when a layout event arrives after the list has shrunk below its
 * index (https://github.com/Shopify/flash-list/issues/2291), so this cell drops such an event.
 */
export function ListCell({index, onLayout, ...viewProps}) {
  const list = useFlashListContext();

  function handleLayout(event) {
    if (list.getRef()?.getLayout(index)) {
      onLayout(event);
    }
  }

  return <View onLayout={handleLayout} {...viewProps} />;
}
