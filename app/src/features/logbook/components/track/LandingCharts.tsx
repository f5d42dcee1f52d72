import { formatDistance } from '@chockmark/core/geo/formatNavigation';
import { PROFILE_LENGTH_NM } from '@chockmark/core/tracks/landings/approachFigures';
import type { LandingReview } from '@chockmark/core/tracks/landings/landingReview';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import {
  createCircuitProjection,
  createProfileProjection,
  GLIDE_PATH,
} from '@/features/logbook/services/landingGeometry';
import { createChartPaths, createPolyline } from '@/features/logbook/services/trackGeometry';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { ChartCanvas, ChartCard, ChartLine } from './Chart';
import { EventMarker } from './EventMarker';

const CIRCUIT_HEIGHT = 150;
const PROFILE_HEIGHT = 104;

interface LandingChartProps {
  review: LandingReview;
  /** The other landings and go-arounds at the same airfield. */
  otherReviews: readonly LandingReview[];
}

function MissingChart({ message, height }: { message: string; height: number }): ReactElement {
  return (
    <AppText variant="detail" color="mutedText" style={{ minHeight: height }}>
      {message}
    </AppText>
  );
}

export function CircuitCard({
  title,
  review,
  otherReviews,
}: LandingChartProps & { title: string }): ReactElement {
  const { path } = review;
  if (!path) {
    return (
      <ChartCard title={title} note="">
        <MissingChart message="The track does not cover this approach." height={CIRCUIT_HEIGHT} />
      </ChartCard>
    );
  }
  const otherPaths = otherReviews.flatMap((otherReview) => otherReview.path ?? []);
  const allPaths = [path, ...otherPaths];
  return (
    <ChartCard title={title} note={otherPaths.length > 0 ? 'the others in grey' : 'final from left to right'}>
      <ChartCanvas accessibleName={`${title} from above`} height={CIRCUIT_HEIGHT}>
        {(size) => {
          const positions = allPaths.flatMap(({ circuit, groundRoll }) => [...circuit, ...groundRoll]);
          const projectPosition = createCircuitProjection(
            positions,
            path.endPoint,
            path.finalCourseDeg,
            size,
          );
          const createPath = (points: readonly TrackPoint[]): string =>
            createChartPaths(
              points.map((point) => ({ ...point, ...projectPosition(point) })),
              0,
            ).line;
          return (
            <>
              <ChartLine
                variant="background"
                path={otherPaths.map(({ circuit }) => createPath(circuit)).join('')}
              />
              <ChartLine variant="main" path={createPath(path.circuit)} />
              <ChartLine
                variant="runway"
                path={allPaths.map(({ groundRoll }) => createPath(groundRoll)).join('')}
              />
              <EventMarker type={review.event.type} {...projectPosition(path.endPoint)} />
            </>
          );
        }}
      </ChartCanvas>
    </ChartCard>
  );
}

export function FinalApproachCard({ review, otherReviews }: LandingChartProps): ReactElement {
  const units = useSetting('units');
  const [endPoint, previousPoint] = review.profile;
  return (
    <ChartCard
      title="Final approach"
      note={`dashed: 3° · last ${formatDistance(PROFILE_LENGTH_NM, units)} ${units}`}
    >
      {endPoint && previousPoint ? (
        <ChartCanvas accessibleName="Final approach against a 3° line" height={PROFILE_HEIGHT}>
          {(size) => {
            const otherProfiles = otherReviews.map(({ profile }) => profile);
            const projectPoint = createProfileProjection([review.profile, ...otherProfiles].flat(), size);
            return (
              <>
                <ChartLine
                  variant="background"
                  path={otherProfiles.map((profile) => createPolyline(profile.map(projectPoint))).join('')}
                />
                <ChartLine variant="dashed" path={createPolyline(GLIDE_PATH.map(projectPoint))} />
                <ChartLine variant="main" path={createPolyline(review.profile.map(projectPoint))} />
                <EventMarker type={review.event.type} {...projectPoint(endPoint)} />
              </>
            );
          }}
        </ChartCanvas>
      ) : (
        <MissingChart message="The track has no usable heights on this final." height={PROFILE_HEIGHT} />
      )}
    </ChartCard>
  );
}
