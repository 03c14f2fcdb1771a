/** A labelled menu. `choices` are `[value, text]` pairs. */
export default function Choice({ label, choices, value, onChange }) {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(choices[event.target.selectedIndex][0])}>
        {choices.map(([choice, text]) => (
          <option key={choice} value={choice}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
