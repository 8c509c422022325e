import IconBell from '@tabler/icons-react-native/IconBell';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconTag from '@tabler/icons-react-native/IconTag';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CountBadge,
  floating,
  Icon,
  radius,
  space,
  Text,
  themedStyles,
  Touchable,
  type IconShape,
} from '../../ui';
import { useUnreadMessageCount } from '../chats';
import { useUnreadNoticeCount } from '../inbox';

interface WayProps {
  label: string;
  icon: IconShape;
  path: string;
  unreadCount?: number;
}

function Way({ label, icon, path, unreadCount = 0 }: WayProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={() => router.push(path)}
      style={styles.way}
    >
      <Icon icon={icon} />
      <Text variant="caption" color="muted" numberOfLines={1}>
        {label}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

/** The ways from the map to the rest of the app. */
export function Dock() {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.dock, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <Way label="Market" icon={IconTag} path="/market" />
      <Way
        label="Chats"
        icon={IconMessageCircle}
        path="/chats"
        unreadCount={useUnreadMessageCount()}
      />
      <Way label="Inbox" icon={IconBell} path="/inbox" unreadCount={useUnreadNoticeCount()} />
      <Way label="Settings" icon={IconSettings} path="/settings" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    ...floating,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  way: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: space.sm,
  },
  badge: { position: 'absolute', top: space.xs, left: '54%' },
}));
