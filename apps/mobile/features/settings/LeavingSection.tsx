import IconLogout from '@tabler/icons-react-native/IconLogout';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useAccount, useRuntime } from '../../runtime';
import { confirm, ListRow, Section, showFailure, showToast } from '../../ui';

export function LeavingSection() {
  const { session } = useRuntime();
  const { outbox } = useAccount();

  async function signOut() {
    const unsent =
      outbox.store.getState().pending.length > 0 ? ", with all that isn't sent yet" : '';
    const isSure = await confirm({
      title: 'Sign out?',
      message: `Your saved places, recent destinations and drafts are removed from this phone${unsent}.`,
      confirmLabel: 'Sign out',
    });
    if (isSure) await session.signOut();
  }

  async function deleteAccount() {
    const isSure = await confirm({
      title: 'Delete your account?',
      message:
        "Your items, business, photos, messages and votes are deleted for good. Your road reports stay, with nothing that ties them to you. This can't be undone.",
      confirmLabel: 'Delete for good',
      danger: true,
    });
    if (!isSure) return;
    await session.deleteAccount().then(
      () => showToast('Your account is deleted'),
      (error: unknown) => showFailure("Your account wasn't deleted", error),
    );
  }

  return (
    <Section>
      <ListRow title="Sign out" icon={IconLogout} onPress={() => void signOut()} />
      <ListRow
        title="Delete account"
        icon={IconTrash}
        danger
        onPress={() => void deleteAccount()}
      />
    </Section>
  );
}
