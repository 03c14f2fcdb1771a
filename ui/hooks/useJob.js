import { runInSlices, runOneSlice } from '@tarnway/core/jobs/runInSlices';
import { useEffect, useMemo, useReducer, useRef } from 'react';

const WHILE_RENDERING_MS = 8;

/**
 * The answer of `makeJob(input)`. A short job answers at once. A long one runs in slices, and
 * meanwhile the answer is the one before, or undefined.
 */
export default function useJob(makeJob, input) {
  const attempt = useMemo(() => runOneSlice(makeJob(input), WHILE_RENDERING_MS), [makeJob, input]);
  const lastAnswer = useRef();
  const [, redraw] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (attempt.done) {
      lastAnswer.current = attempt.value;
      return undefined;
    }
    const running = new AbortController();
    runInSlices(makeJob(input), { signal: running.signal }).then(
      (answer) => {
        lastAnswer.current = answer;
        redraw();
      },
      (error) => running.signal.aborted || console.error(error),
    );
    return () => running.abort();
  }, [attempt, makeJob, input]);

  return attempt.done ? attempt.value : lastAnswer.current;
}
