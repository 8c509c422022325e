import NetInfo from '@react-native-community/netinfo';
import { createSignal } from '../signal';

// Left to itself, NetInfo asks a Google server every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

const [online, setOnline] = createSignal(true);
NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false));

export { online };
