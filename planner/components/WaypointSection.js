import Sortable from 'react-native-sortables';
import { useServices } from '../../services/ServicesContext';
import Chip from '../../ui/components/Chip';
import { Wrap } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import { isLoop } from '../draft';
import LegRow from './LegRow';
import WaypointRow from './WaypointRow';

export default function WaypointSection({ draft, plan, scrollRef, onInsert }) {
  const { waypoints, isBackwards } = draft;
  const { planner } = useServices();
  const legs = plan.isRouting ? undefined : plan.route?.legs;

  function handleShift(index, by) {
    const others = waypoints.filter((_, i) => i !== index);
    const to = Math.max(index + by, 0);
    planner.arrange([...others.slice(0, to), waypoints[index], ...others.slice(to)]);
  }

  const renderItem = ({ item, index }) => (
    <>
      <WaypointRow
        waypoint={item}
        index={index}
        isStart={index === 0 && !isBackwards}
        isEnd={index === waypoints.length - 1}
        onShift={handleShift}
        onRemove={planner.remove}
      />
      {index < waypoints.length - 1 && (
        <LegRow
          number={index + 1}
          leg={legs?.[index]}
          isStraight={Boolean(waypoints[index + 1].straight)}
          onStraighten={(isStraight) => planner.setLegStraight(index, isStraight)}
          onInsert={() => onInsert(index + 1)}
        />
      )}
    </>
  );

  return (
    <Section title="Waypoints">
      <Sortable.Grid
        columns={1}
        data={waypoints}
        renderItem={renderItem}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={200}
        activeItemScale={1.02}
        overDrag="vertical"
        scrollableRef={scrollRef}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && planner.arrange(data)}
      />
      <Wrap $gap={6}>
        {waypoints.length > 1 && (
          <Chip role="button" icon="swap-vertical" label="Reverse" onPress={planner.reverse} />
        )}
        {waypoints.length > 1 && !isLoop(waypoints) && (
          <Chip role="button" icon="repeat" label="Back to start" onPress={planner.returnToStart} />
        )}
        <Chip role="button" icon="trash-outline" label="Clear" onPress={planner.startOver} />
      </Wrap>
    </Section>
  );
}
