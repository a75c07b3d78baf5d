import NetInfo from '@react-native-community/netinfo';
import { SERVER_ADDRESS } from './server-address';

/** Reports whether the device has a network at all. Whether the server answers is found by asking it. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({ reachabilityUrl: `${SERVER_ADDRESS}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
