export default function ButtonStrip({ className, buttons, onPress }) {
  return (
    <div className={`strip ${className}`}>
      {buttons.map(({ id, label, glyph }) => (
        <button key={id} aria-label={label} onClick={() => onPress(id)}>
          {glyph ? <i>{glyph}</i> : label}
        </button>
      ))}
    </div>
  );
}
