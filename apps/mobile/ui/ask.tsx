import { Button } from './Button';
import { IconDisc, type IconShape } from './Icon';
import { ListRow } from './List';
import { presentSheet } from './ModalSheets';
import { Sheet, SheetRows } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  icon?: IconShape;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export async function confirm({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
}: Question): Promise<boolean> {
  const answer = await presentSheet<true>((close) => (
    <Sheet
      title={title}
      leading={icon && <IconDisc icon={icon} size={48} tone={danger ? 'danger' : 'accent'} />}
      footer={
        <>
          <Button
            label={confirmLabel}
            kind={danger ? 'danger' : 'primary'}
            onPress={() => close(true)}
          />
          <Button label={cancelLabel} kind="plain" onPress={() => close()} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  ));
  return answer ?? false;
}

export interface MenuAction {
  title: string;
  icon: IconShape;
  danger?: boolean;
  run: () => unknown;
}

export function showMenu(title: string, actions: MenuAction[]): void {
  void presentSheet<MenuAction>((close) => (
    <Sheet title={title} onClose={() => close()}>
      <SheetRows>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            title={action.title}
            icon={action.icon}
            danger={action.danger}
            onPress={() => close(action)}
          />
        ))}
      </SheetRows>
    </Sheet>
  )).then((action) => action?.run());
}
