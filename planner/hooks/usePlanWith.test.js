import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { createNotices } from '../../services/notices';
import { ServicesContext } from '../../services/ServicesContext';
import { createStorage } from '../../services/storage/createStorage';
import { memoryDrivers } from '../../tests/support/memoryDrivers.mjs';
import Button from '../../ui/components/Button';
import { mapTheme } from '../../ui/theme';
import { createPlanner } from '../createPlanner';
import usePlanWith from './usePlanWith';

const at = (name) => ({ name, lat: 47, lon: name.charCodeAt(0) / 10 });

function PlanToButton({ planner, onPlanned }) {
  const { planWith, dialog } = usePlanWith(onPlanned);
  return (
    <>
      <Button label="Plan to Z" onPress={() => planWith(() => planner.planTo(at('Z')))} />
      {dialog}
    </>
  );
}

/** The waypoints that the planner opens with, or null if it does not open. */
function planToZ(names, answer) {
  const [drivers, notices] = [memoryDrivers(), createNotices()];
  const storage = createStorage(drivers, notices);
  const planner = createPlanner({ storage, notices, newId: drivers.newId });
  for (const name of names) planner.add(at(name));
  let opened = null;
  const handlePlanned = () => (opened = planner.draft.getState().waypoints);
  render(
    <ServicesContext value={{ planner }}>
      <ThemeProvider theme={mapTheme}>
        <PlanToButton planner={planner} onPlanned={handlePlanned} />
      </ThemeProvider>
    </ServicesContext>,
  );
  fireEvent.press(screen.getByText('Plan to Z'));
  if (answer) fireEvent.press(screen.getByText(answer));
  return opened && opened.map(({ label }) => label).join('');
}

test('a place completes a lone start at once, and joins a whole plan only by choice', () => {
  expect(planToZ('A')).toBe('AZ');
  expect(planToZ('AB', 'Add')).toBe('ABZ');
  expect(planToZ('AB', 'Replace')).toBe('Z');
  expect(planToZ('AB', 'Cancel')).toBeNull();
});
