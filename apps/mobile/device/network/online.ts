import NetInfo from '@react-native-community/netinfo';
import { foreground } from '../screen';
import { createSignal } from '../signal';

// Left to itself, NetInfo asks a Google server every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

const [online, setOnline] = createSignal(true);
NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false));
// iOS tells a suspended app of no change.
foreground.subscribe((isShown) => isShown && void NetInfo.refresh());

export { online };
