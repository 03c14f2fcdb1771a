/** How often each photo was reported, and why. Nothing is kept about who did. */
export function createReportTable(db) {
  const countReport = db.prepare(
    'INSERT INTO reports VALUES (?, ?, 1) ON CONFLICT DO UPDATE SET count = count + 1',
  );
  const deleteReports = db.prepare('DELETE FROM reports WHERE remote_id = ?');
  const selectReported = db.prepare(`
    SELECT remote_id AS remoteId, lat, lon, caption, author_name AS authorName,
      group_concat(reason || ' × ' || count, ', ' ORDER BY count DESC) AS reasons
    FROM reports JOIN photos USING (remote_id)
    GROUP BY remote_id ORDER BY sum(count) DESC
  `);
  return {
    add: (remoteId, reason) => countReport.run(remoteId, reason),
    dismiss: (remoteId) => deleteReports.run(remoteId),
    /** The most reported first. */
    list: () => selectReported.all(),
  };
}
