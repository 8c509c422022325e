import IconBan from '@tabler/icons-react-native/IconBan';
import { useAccount, useEndpoint } from '../../runtime';
import { Button, EmptyState, ListRow, Loaded, RowList, Screen } from '../../ui';

export function BlockedScreen() {
  const { outbox } = useAccount();
  const query = useEndpoint('listBlocks', {});
  return (
    <Screen title="Blocked users" layout="plain">
      <Loaded query={query}>
        {({ users }) => (
          <RowList
            rows={users}
            renderRow={({ id, displayName }) => (
              <ListRow
                title={displayName}
                trailing={
                  <Button
                    label="Unblock"
                    kind="secondary"
                    onPress={() => outbox.enqueue('unblockUser', { params: { id } })}
                  />
                }
              />
            )}
            empty={
              <EmptyState
                icon={IconBan}
                title="You haven't blocked anyone"
                message="You can block someone from a conversation's menu."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
