import { UnreachableError } from '@driver-alert/contract';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../runtime';
import { Banner, Button, Column, Screen, space, Text } from '../../ui';

interface StepProps {
  picture?: ReactNode;
  title: string;
  lead: string;
  children: ReactNode;
}

/** One page of signing in. */
export function Step({ picture, title, lead, children }: StepProps) {
  return (
    <Screen>
      {picture}
      <Column gap="sm" style={!picture && { paddingTop: space.xxl }}>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="muted">{lead}</Text>
      </Column>
      <Column gap="md">{children}</Column>
    </Screen>
  );
}

interface SubmitProps {
  label: string;
  request: { isPending: boolean; error: Error | null };
  onPress: () => void;
}

/** The main button of a step that needs the server, under whatever stands in its way. */
export function Submit({ label, request: { isPending, error }, onPress }: SubmitProps) {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <Banner text="Connect to sign in." icon={IconWifiOff} tone="warning" />}
      {isOnline && error && <Banner text={error.message} icon={IconAlertCircle} tone="danger" />}
      <Button
        label={error instanceof UnreachableError ? 'Try again' : label}
        busy={isPending}
        disabled={!isOnline}
        onPress={onPress}
      />
    </>
  );
}
