import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';

function emitDeviceEvent(name: string, payload?: object) {
  return act(async () => DeviceEventEmitter.emit(name, payload));
}

export function showKeyboard(height: number) {
  return emitDeviceEvent(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { height },
  });
}

export function hideKeyboard() {
  return emitDeviceEvent(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide');
}

/** Sends the event of Android's back button, or the one that follows an edge swipe on iOS. */
export function triggerSystemBack() {
  if (!IS_IOS) return emitDeviceEvent('hardwareBackPress');
  const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  return fireEventAsync(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}
