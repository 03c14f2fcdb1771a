export default function SearchTemplate({ search, emit }) {
  const { hint, text, isLoading, emptyText, rows } = search;
  const shown = isLoading ? [] : rows;
  return (
    <div className="search">
      <div className="strip">
        <button onClick={() => emit('onButton', { id: 'closeSearch' })}>Back</button>
        <input
          type="search"
          aria-label={hint}
          placeholder={hint}
          defaultValue={text}
          autoFocus
          onChange={(event) => emit('onSearchText', { text: event.target.value })}
        />
      </div>
      <div className="rows">
        {shown.length === 0 && <span>{emptyText}</span>}
        {shown.map((row) => (
          <button key={row.id} onClick={() => emit('onPick', { id: row.id })}>
            <i aria-hidden>{row.glyph}</i>
            <b>{row.title}</b>
            <span>{row.text}</span>
          </button>
        ))}
      </div>
    </div>
  );
}
