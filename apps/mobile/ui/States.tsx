import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { onlineManager, type FetchStatus } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';
import { Button } from './Button';
import { Banner } from './Card';
import { IconDisc, type IconShape } from './Icon';
import { Text } from './Text';
import { space } from './theme';
import { useColors } from './useTheme';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message?: string;
  /** A button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.centre}>
      <IconDisc icon={icon} size={72} />
      <Text variant="headline" centred>
        {title}
      </Text>
      {!!message && (
        <Text variant="detail" color="muted" centred>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

export function Loading() {
  const colors = useColors();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.muted} />
    </View>
  );
}

export interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

const watchLink = (onChange: () => void) => onlineManager.subscribe(onChange);

export const useCanFetch = (): boolean =>
  useSyncExternalStore(watchLink, () => onlineManager.isOnline());

/** Stands above a query's data, and shows while that cannot be renewed. */
export function OutdatedNote({
  query,
  style,
}: { query: Query<unknown> } & Pick<ViewProps, 'style'>) {
  const canFetch = useCanFetch();
  if (canFetch && !query.error) return null;
  return (
    <View style={style}>
      {canFetch ? (
        <Banner text="Couldn't refresh" icon={IconAlertCircle} tone="warning">
          <Button
            label="Retry"
            kind="plain"
            busy={query.fetchStatus === 'fetching'}
            onPress={() => void query.refetch()}
          />
        </Banner>
      ) : (
        <Banner text="You're offline" icon={IconWifiOff} tone="warning" />
      )}
    </View>
  );
}

interface LoadedProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, however old, or else why there is none. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  return query.data === undefined ? <NotLoaded query={query} /> : children(query.data);
}

/** Offline, failed or loading. */
export function NotLoaded({ query }: { query: Query<unknown> }) {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={IconWifiOff}
        title="You're offline"
        message="This will load once you're connected."
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <EmptyState icon={IconAlertCircle} title="This didn't load" message={query.error.message}>
        <Button label="Try again" kind="secondary" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return <Loading />;
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  action: { paddingTop: space.sm },
});
