import type { Lane, RouteStep } from '@driver-alert/core';
import IconRoute from '@tabler/icons-react-native/IconRoute';
import IconSatelliteOff from '@tabler/icons-react-native/IconSatelliteOff';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFormatDistance } from '../../runtime';
import {
  Column,
  floating,
  Icon,
  radius,
  Row,
  space,
  Text,
  themedStyles,
  useColors,
  useIsCramped,
} from '../../ui';
import { exitLabel } from './exitLabel';
import { LaneArrows, ManeuverArrow } from './ManeuverArrow';
import { useGuidance } from './useGuidance';

const FOOTNOTE_WITHIN_M = 800;
const NOW_WITHIN_M = 15;

interface CardProps {
  destinationName: string;
  /** Leaves the room to Route options. */
  isBrief: boolean;
}

const isArrival = (step: RouteStep) => step.maneuver.startsWith('arrive');

function Distance() {
  const formatDistance = useFormatDistance();
  const distance = useGuidance(({ toStepM }) =>
    toStepM < NOW_WITHIN_M ? 'Now' : formatDistance(toStepM),
  );
  return (
    <Text variant="display" color="onInverse" tabular>
      {distance}
    </Text>
  );
}

function Maneuver({ step, destinationName, isBrief }: CardProps & { step: RouteStep }) {
  const styles = useStyles();
  const isCramped = useIsCramped() || isBrief;
  const exit = exitLabel(step);
  return (
    <Row gap="lg" style={[styles.main, isCramped && styles.short]}>
      <View accessible role="img" aria-label={isArrival(step) ? 'Arrive' : step.instruction}>
        <ManeuverArrow step={step} size={isCramped ? 56 : 68} />
      </View>
      <Column grow>
        <Row gap="sm">
          <Distance />
          {exit !== undefined && (
            <Text
              variant="label"
              color="onInverse"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.exit}
            >
              {exit}
            </Text>
          )}
        </Row>
        <Text
          variant={isCramped ? 'headline' : 'title'}
          color="accentOnInverse"
          numberOfLines={isCramped ? 1 : 2}
        >
          {isArrival(step) ? destinationName : step.roadName || step.instruction}
        </Text>
      </Column>
    </Row>
  );
}

function Rerouting({ hasFailed }: { hasFailed: boolean }) {
  const styles = useStyles();
  const { onInverse } = useColors();
  return (
    <Row gap="lg" role="status" style={styles.main}>
      {hasFailed ? (
        <Icon icon={IconRoute} size={40} color="onInverse" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={onInverse} />
      )}
      <Column grow>
        <Text variant="title" color="onInverse">
          {hasFailed ? 'Off the route' : 'Rerouting…'}
        </Text>
        {hasFailed && (
          <Text variant="detail" color="mutedOnInverse">
            No new route yet. Still trying.
          </Text>
        )}
      </Column>
    </Row>
  );
}

function Lanes({ lanes }: { lanes: Lane[] }) {
  const styles = useStyles();
  const usable = lanes.flatMap(({ follow }, index) => (follow ? index + 1 : []));
  const label = `Use lane ${usable.join(' or ')} of ${lanes.length}, from the left`;
  return (
    <Row accessible role="img" aria-label={label} style={[styles.strip, styles.lanes]}>
      {lanes.map((lane, index) => (
        <View key={index} style={styles.lane}>
          <LaneArrows {...lane} />
        </View>
      ))}
    </Row>
  );
}

/** One line at most, so that the card stays a glance: the signal, the lanes, or what follows. */
function Footnote({ destinationName }: { destinationName: string }) {
  const styles = useStyles();
  const isGpsLost = useGuidance(({ status }) => status === 'gpsLost');
  const lanes = useGuidance(({ step }) => step?.lanes);
  const isNear = useGuidance(({ toStepM }) => toStepM <= FOOTNOTE_WITHIN_M);
  const thenStep = useGuidance((guidance) => guidance.thenStep);
  if (isGpsLost) {
    return (
      <Row gap="sm" role="status" style={[styles.strip, styles.lost]}>
        <Icon icon={IconSatelliteOff} color="warning" />
        <Text variant="headline" color="warning">
          GPS lost
        </Text>
      </Row>
    );
  }
  if (!isNear) return null;
  if (lanes) return <Lanes lanes={lanes} />;
  if (!thenStep) return null;
  return (
    <Row
      gap="sm"
      accessible
      role="img"
      aria-label={`Then: ${thenStep.instruction}`}
      style={styles.strip}
    >
      <Text variant="headline" color="onInverse">
        Then
      </Text>
      <ManeuverArrow step={thenStep} size={28} />
      <Text variant="headline" color="mutedOnInverse" numberOfLines={1} style={styles.thenRoad}>
        {isArrival(thenStep) ? destinationName : thenStep.roadName}
      </Text>
    </Row>
  );
}

export function ManeuverCard(props: CardProps) {
  const styles = useStyles();
  const step = useGuidance((guidance) => guidance.step);
  const status = useGuidance((guidance) => guidance.status);
  return (
    <View role="region" aria-label="Next maneuver" style={styles.card}>
      {status === 'rerouting' || status === 'offRoute' ? (
        <Rerouting hasFailed={status === 'offRoute'} />
      ) : (
        <>
          {step && <Maneuver step={step} {...props} />}
          {!props.isBrief && <Footnote destinationName={props.destinationName} />}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...floating, borderRadius: radius.xl, backgroundColor: colors.inverse },
  main: { minHeight: 96, paddingHorizontal: space.lg, paddingVertical: space.md },
  short: { minHeight: 0, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
  exit: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderRadius: radius.sm,
    borderColor: colors.mutedOnInverse,
  },
  strip: {
    minHeight: 40,
    paddingHorizontal: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  lost: { backgroundColor: colors.warningSoft },
  lanes: { justifyContent: 'center', paddingBottom: space.xs },
  lane: { flexBasis: 48, flexShrink: 1 },
  thenRoad: { flexShrink: 1 },
}));
