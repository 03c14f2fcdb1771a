import Sortable from 'react-native-sortables';
import { useServices } from '../../services/ServicesContext';
import Chip from '../../ui/components/Chip';
import { Wrap } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import { coordinateText } from '../../ui/quantities';
import { isLoop } from '../draft';
import LegRow from './LegRow';
import WaypointRow from './WaypointRow';

export default function WaypointSection({ draft, plan, scrollRef, onInsert }) {
  const { waypoints, isBackwards } = draft;
  const { planner } = useServices();
  const legs = plan.isRouting ? undefined : plan.route?.legs;

  // Plain values and lasting callbacks, so that an edit redraws only the rows that it changes.
  const renderItem = ({ item, index }) => (
    <>
      <WaypointRow
        name={item.label ?? coordinateText(item)}
        index={index}
        isStart={index === 0 && !isBackwards}
        isEnd={index === waypoints.length - 1}
        onShift={planner.shift}
        onRemove={planner.remove}
      />
      {index < waypoints.length - 1 && (
        <LegRow
          index={index}
          leg={legs?.[index]}
          isStraight={Boolean(waypoints[index + 1].straight)}
          onStraighten={planner.setLegStraight}
          onInsert={onInsert}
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
