import { memo } from 'react';
import FactRow from '../components/FactRow';
import Icon from '../components/Icon';
import Label from '../components/Label';
import NoteRow from '../components/NoteRow';
import Section from '../components/Section';
import ShortList from '../components/ShortList';
import useQuantities from '../hooks/useQuantities';
import { placeIcon } from '../placeLooks';
import { gradeText, warningText } from './routeWords';
import WaysSection from './WaysSection';

/** What to expect on a route. Each section shows only if the route knows it. */
function RouteFacts({ route }) {
  const { hardestGrade, warnings, supplies, surfaces, wayTypes } = route;
  const { distance } = useQuantities();

  function extentText({ atM, lengthM, gapM }) {
    if (gapM) return `at ${distance(atM)}, ${distance(gapM)} away`;
    return lengthM >= 1 ? `at ${distance(atM)}, for ${distance(lengthM)}` : `at ${distance(atM)}`;
  }

  const renderWarning = (warning, index) => (
    <NoteRow
      key={index}
      icon="warning-outline"
      tone="warning"
      title={warningText(warning)}
      text={extentText(warning)}
    />
  );
  const renderSupply = (supply, index) => (
    <FactRow
      key={index}
      mark={<Icon name={placeIcon(supply)} size={18} tone="accent" />}
      label={supply.name}
      value={`at ${distance(supply.atM)}`}
    />
  );

  return (
    <>
      {hardestGrade && (
        <Section title="Difficulty">
          <Label>{gradeText(hardestGrade)}</Label>
          {wayTypes?.straight > 0 && (
            <Label tone="muted">Straight lines have no grade, and may be far harder.</Label>
          )}
        </Section>
      )}
      {warnings?.length > 0 && (
        <Section title="Warnings">
          <ShortList items={warnings} renderItem={renderWarning} />
        </Section>
      )}
      {supplies && (
        <Section title="Water and shelter">
          {supplies.length === 0 && <Label tone="muted">None is mapped along this route.</Label>}
          <ShortList items={supplies} renderItem={renderSupply} />
        </Section>
      )}
      {surfaces && <WaysSection surfaces={surfaces} wayTypes={wayTypes} />}
    </>
  );
}

export default memo(RouteFacts);
