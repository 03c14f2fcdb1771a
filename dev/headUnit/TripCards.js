import { durationText } from '../../ui/quantities';

const distanceText = ({ value, unit }) => `${value} ${unit}`;

export default function TripCards({ trip }) {
  const { turn, after, remaining, remainingS, isDelayed, warning } = trip;
  return (
    <>
      <div className="card top turn" role="group" aria-label="Next turn">
        <i aria-hidden>{turn.glyph}</i>
        <b>{turn.distance && distanceText(turn.distance)}</b>
        <span>{turn.text}</span>
        {after && (
          <span className="after">
            Then <i aria-hidden>{after.glyph}</i> {after.text}
          </span>
        )}
      </div>
      <div className="card foot" role="group" aria-label="Trip">
        <span className={isDelayed ? 'delayed' : undefined}>
          {durationText(Math.max(remainingS, 60))} · {distanceText(remaining)}
        </span>
        {warning && <span className="after">{warning}</span>}
      </div>
    </>
  );
}
