import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconBuildingStore from '@tabler/icons-react-native/IconBuildingStore';
import IconGavel from '@tabler/icons-react-native/IconGavel';
import IconTag from '@tabler/icons-react-native/IconTag';
import { router } from 'expo-router';
import { useAccount, useSetting, useUser } from '../../runtime';
import {
  Avatar,
  ControlRow,
  ListRow,
  presentSheet,
  Screen,
  Section,
  Segmented,
  Sheet,
  SwitchRow,
  type IconShape,
} from '../../ui';
import { NameForm } from '../account';
import { PermissionsSection } from '../permissions';
import { AlertSection } from './AlertSettings';
import { CreditsSection } from './CreditsSection';
import { LeavingSection } from './LeavingSection';

const UNITS = [
  { value: 'metric', label: 'Kilometers' },
  { value: 'imperial', label: 'Miles' },
] as const;

const THEMES = [
  { value: 'auto', label: 'By the sun' },
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
] as const;

function LinkRow({ path, ...row }: { title: string; icon?: IconShape; path: string }) {
  return <ListRow {...row} chevron onPress={() => router.push(path)} />;
}

const editName = () =>
  void presentSheet((close) => (
    <Sheet title="Your name" onClose={() => close()}>
      <NameForm action="Save" onSaved={() => close()} />
    </Sheet>
  ));

export function SettingsScreen() {
  const { preferences } = useAccount();
  const user = useUser();
  const name = user.displayName ?? '';
  const [theme, setTheme] = useSetting('theme');

  return (
    <Screen title="Settings">
      <Section>
        <ListRow
          title={name}
          detail={user.email}
          lines={1}
          leading={<Avatar name={name} size={52} />}
          chevron
          onPress={editName}
        />
      </Section>

      <Section>
        <LinkRow title="My reports" icon={IconAlertTriangle} path="/my-reports" />
        <LinkRow title="My items" icon={IconTag} path="/my-items" />
        <LinkRow title="My business" icon={IconBuildingStore} path="/my-business" />
        {user.role === 'moderator' && (
          <LinkRow title="Review flags" icon={IconGavel} path="/review" />
        )}
      </Section>

      <AlertSection />

      <Section title="Display">
        <ControlRow title="Units">
          <Segmented
            label="Units"
            options={UNITS}
            value={user.units}
            onChange={(units) => preferences.update({ units })}
          />
        </ControlRow>
        <ControlRow title="Theme">
          <Segmented label="Theme" options={THEMES} value={theme} onChange={setTheme} />
        </ControlRow>
      </Section>

      <Section title="Messages">
        <SwitchRow
          title="E-mail me"
          detail="When a message stays unread"
          value={user.mailUnread}
          onChange={(mailUnread) => preferences.update({ mailUnread })}
        />
        <LinkRow title="Blocked users" path="/blocked" />
      </Section>

      <PermissionsSection />
      <CreditsSection />
      <LeavingSection />
    </Screen>
  );
}
