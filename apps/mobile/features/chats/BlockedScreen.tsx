import IconBan from '@tabler/icons-react-native/IconBan';
import { useEndpoint } from '../../runtime';
import { Avatar, Button, EmptyState, ListRow, RowList, Screen } from '../../ui';
import { useBlocking } from './hooks';

function BlockedRow({ id, displayName }: { id: string; displayName: string }) {
  const { unblock } = useBlocking(id, displayName);
  return (
    <ListRow
      title={displayName}
      lines={2}
      leading={<Avatar name={displayName} />}
      trailing={<Button label="Unblock" kind="secondary" onPress={() => void unblock()} />}
    />
  );
}

export function BlockedScreen() {
  const query = useEndpoint('listBlocks', {});
  return (
    <Screen title="Blocked users" layout="plain">
      <RowList
        query={query}
        rows={query.data?.users}
        renderRow={(user) => <BlockedRow {...user} />}
        empty={
          <EmptyState
            icon={IconBan}
            title="You haven't blocked anyone"
            message="You can block someone from a conversation's menu."
          />
        }
      />
    </Screen>
  );
}
