import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import useRouteLight from '../../services/useRouteLight';
import { ACTIVITY_LOOKS } from '../../ui/activityLooks';
import Button from '../../ui/components/Button';
import Sheet from '../../ui/components/Sheet';
import { countText } from '../../ui/quantities';
import PlanSummary from '../../ui/route/PlanSummary';
import RouteFacts from '../../ui/route/RouteFacts';
import { cautionTexts } from '../../ui/route/routeWords';
import { needsStart } from '../draft';
import OptionsSection from './OptionsSection';
import SaveDialog from './SaveDialog';
import StartHint from './StartHint';
import WaypointSection from './WaypointSection';

function statusText(draft, { route, isRouting }, light) {
  if (isRouting) return 'Finding the way…';
  if (!route) return needsStart(draft) ? 'Where do you start?' : 'Now choose the next waypoint';
  return [countText(draft.waypoints.length, 'waypoint'), ...cautionTexts(route, light)].join(' · ');
}

const ADVICE = {
  tooDifficult: 'Move a waypoint, or change the activity or its options.',
  notInArea: 'Move a waypoint or, with a signal, download the whole trip as one area.',
};

const adviceFor = ({ legs = [] }) => legs.map((leg) => ADVICE[leg.unrouted]).find(Boolean);

export default function PlanSheet(props) {
  const { draft, plan, peekHeight, leftInView, onPick, onInsert, onScrub, onSaved } = props;
  const sheet = useRef(null);
  const scrollRef = useAnimatedRef();
  const [isSaving, setIsSaving] = useState(false);
  const { route } = plan;
  const light = useRouteLight(route, draft.activity);
  const isEmpty = draft.waypoints.length === 0;

  // After Clear, the next thing to do is to tap the map.
  useEffect(() => {
    if (isEmpty) sheet.current.collapse();
  }, [isEmpty]);

  const handleInsert = useCallback(
    (index) => {
      sheet.current.collapse();
      onInsert(index);
    },
    [onInsert],
  );

  return (
    <>
      <Sheet
        ref={sheet}
        scrollRef={scrollRef}
        peekHeight={peekHeight}
        leftInView={leftInView}
        title={route ? ACTIVITY_LOOKS[draft.activity].label : 'Plan a route'}
        subtitle={statusText(draft, plan, light)}
        action={
          draft.waypoints.length > 1 && (
            <Button label="Save" isBusy={!plan.isSettled} onPress={() => setIsSaving(true)} />
          )
        }
      >
        {route && (
          <PlanSummary plan={plan} advice={adviceFor(route)} light={light} onScrub={onScrub} />
        )}
        {needsStart(draft) && <StartHint onPick={onPick} />}
        {draft.waypoints.length > 0 && (
          <WaypointSection
            draft={draft}
            plan={plan}
            scrollRef={scrollRef}
            onInsert={handleInsert}
          />
        )}
        <OptionsSection activity={draft.activity} options={draft.options} />
        {route && <RouteFacts route={route} />}
      </Sheet>
      {isSaving && (
        <SaveDialog
          draft={draft}
          plan={plan}
          onSaved={onSaved}
          onClose={() => setIsSaving(false)}
        />
      )}
    </>
  );
}
