import type { ModerationAction, ModerationCase, Standing } from '@driver-alert/contract';
import { formatAge } from '@driver-alert/core';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconGavel from '@tabler/icons-react-native/IconGavel';
import {
  Button,
  ButtonRow,
  Card,
  Column,
  Icon,
  presentSheet,
  Row,
  Tag,
  Text,
  type IconShape,
} from '../../ui';
import { CaseSubject } from './CaseSubject';
import { DECISIONS, DecisionSheet } from './DecisionSheet';
import { Exchange } from './Exchange';

const NEXT_ACTIONS: Record<Standing, ModerationAction[]> = {
  visible: ['hide', 'remove'],
  hidden: ['restore', 'remove'],
  removed: ['restore'],
};

function LogLine({ icon, text, age }: { icon: IconShape; text: string; age: string }) {
  return (
    <Row gap="sm">
      <Icon icon={icon} size={18} color="muted" />
      <Column grow>
        <Text variant="detail">{text}</Text>
        <Text variant="caption" color="muted">
          {age}
        </Text>
      </Column>
    </Row>
  );
}

export function CaseCard({ subject, nowMs }: { subject: ModerationCase; nowMs: number }) {
  const { owner, standing, flags, actions } = subject;
  const ageOf = (time: string) => formatAge(nowMs - Date.parse(time));
  const isOpen = flags.some(({ resolved }) => !resolved);
  const isDeleted = !(subject.targetType === 'user'
    ? owner
    : (subject.hazard ?? subject.item ?? subject.business));
  const byline = subject.targetType === 'user' ? 'Trust' : `${owner?.displayName ?? ''} · trust`;
  const choices = [
    ...(isOpen ? (['dismiss'] as const) : []),
    ...(isDeleted ? [] : NEXT_ACTIONS[standing]),
  ];
  const decide = (action: ModerationAction) =>
    void presentSheet((close) => (
      <DecisionSheet target={subject} action={action} onClose={() => close()} />
    ));

  return (
    <Card role="article">
      <CaseSubject subject={subject} />
      <Row gap="sm" wrap>
        <Tag label={owner ? `${byline} ${owner.trustScore}` : 'Deleted user'} />
        {standing === 'hidden' && <Tag label="Hidden" tone="warning" />}
        {standing === 'removed' && !isDeleted && <Tag label="Removed" tone="danger" />}
      </Row>
      {flags.map(({ id, reason, createdAt, messages }) => (
        <Column key={id} gap="sm">
          <LogLine icon={IconFlag} text={reason} age={ageOf(createdAt)} />
          {owner && <Exchange messages={messages} flaggedName={owner.displayName} />}
        </Column>
      ))}
      {actions.map(({ id, action, moderatorName, note, createdAt }) => (
        <LogLine
          key={id}
          icon={IconGavel}
          text={`${DECISIONS[action].done} by ${moderatorName}${note && `: ${note}`}`}
          age={ageOf(createdAt)}
        />
      ))}
      <ButtonRow>
        {choices.map((action) => (
          <Button
            key={action}
            label={DECISIONS[action].label}
            kind={DECISIONS[action].kind}
            onPress={() => decide(action)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
