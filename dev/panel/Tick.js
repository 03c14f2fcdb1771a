export default function Tick({ label, isOn, onChange }) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
