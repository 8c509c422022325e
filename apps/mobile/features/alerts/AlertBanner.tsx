import { DANGER_KINDS, isRoadWarning, type Alert, type HazardVote } from '@driver-alert/core';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { partIn, useAccount, useFormatDistance } from '../../runtime';
import {
  Column,
  floating,
  radius,
  Row,
  shieldLastTap,
  showToast,
  space,
  SymbolDisc,
  Text,
  touch,
  Touchable,
  useColors,
  useIsCramped,
} from '../../ui';

/** A hazard this close takes the banner from the question about one that was just passed. */
const PRESSING_M = 300;
const THANKS_MS = 1500;

const Words = (props: ComponentProps<typeof Text>) => <Text color="onInverse" {...props} />;

function Votes({ alert }: { alert: Alert }) {
  const { reports, drive, device } = useAccount();
  const { color } = DANGER_KINDS[alert.type];
  const { onInverse } = useColors();

  function cast(vote: HazardVote) {
    reports.vote(alert.id, vote);
    drive.dismissAlert(alert.id);
    shieldLastTap();
    device.haptic('success');
    showToast('Thanks for your vote', { durationMs: THANKS_MS });
  }
  const answer = (label: string, vote: HazardVote) => (
    <Touchable onPress={() => cast(vote)} style={[styles.answer, { backgroundColor: onInverse }]}>
      <Words variant="headline" style={{ color }}>
        {label}
      </Words>
    </Touchable>
  );

  return (
    <Column gap="xs" style={styles.votes}>
      <Words variant="caption" centred>
        Still there?
      </Words>
      <Row gap="sm">
        {answer('Yes', 'still_there')}
        {answer('Gone', 'gone')}
      </Row>
    </Column>
  );
}

function Next({ alert }: { alert: Alert }) {
  const formatDistance = useFormatDistance();
  return (
    <Words variant="label" tabular numberOfLines={1} style={styles.next}>
      Then {DANGER_KINDS[alert.type].label.toLowerCase()} · {formatDistance(alert.distanceM)}
    </Words>
  );
}

/** The nearest alert, in its type's own colour, so that it is known before it is read. */
export function AlertBanner() {
  const { drive, reports } = useAccount();
  const alerts = useStore(drive.alerts);
  const own = useStore(reports.own);
  const formatDistance = useFormatDistance();
  const isCramped = useIsCramped();

  const mayVote = ({ id, type }: Alert) => !isRoadWarning(type) && !partIn(own, id);
  const ahead = alerts.filter(({ passedAtMs }) => passedAtMs === null);
  const alert =
    ahead.find(({ distanceM }) => distanceM <= PRESSING_M) ??
    alerts.find((each) => each.passedAtMs === null || mayVote(each));
  if (!alert) return null;

  const kind = DANGER_KINDS[alert.type];
  const isAhead = ahead.includes(alert);
  const next = ahead.find((each) => each !== alert);
  return (
    <View
      role="region"
      aria-label="Hazard alert"
      style={[styles.banner, { backgroundColor: kind.color }]}
    >
      <Row wrap={!isCramped}>
        <Row style={styles.what}>
          {!isCramped && <SymbolDisc symbol={kind} size={60} />}
          <Column style={[styles.words, isCramped && styles.inset]}>
            <Words variant={isCramped ? 'label' : 'headline'} role="alert">
              {kind.label}
            </Words>
            <Row>
              {isCramped && (
                <View style={styles.glyph}>
                  <SymbolDisc symbol={kind} size={44} />
                </View>
              )}
              <Words variant={isAhead && !isCramped ? 'display' : 'title'} tabular>
                {isAhead ? formatDistance(alert.distanceM) : 'Passed'}
              </Words>
            </Row>
            {alert.isOtherSide && <Words variant="caption">On the other side</Words>}
          </Column>
        </Row>
        {mayVote(alert) && <Votes alert={alert} />}
      </Row>
      {next && !isCramped && <Next alert={next} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...floating, paddingVertical: space.sm, borderRadius: radius.xl },
  what: { flexGrow: 100, flexShrink: 1 },
  words: { flexShrink: 1 },
  inset: { paddingLeft: space.md },
  // The disc is in the banner's colour, so only its glyph has to line up with the words.
  glyph: { marginLeft: -space.sm },
  votes: { flexGrow: 1, paddingHorizontal: space.sm },
  answer: {
    flexGrow: 1,
    minWidth: touch.driving,
    minHeight: touch.driving,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.lg,
  },
  next: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
