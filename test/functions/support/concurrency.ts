export function runConcurrently(count, run) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

export async function runSequentially(count, run) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await run(index));
  return results;
}

/** A lock timeout is a valid answer under contention, and the app offers Retry for it. */
export async function retryWhileBusy(getCallOutcome) {
  const outcome = await getCallOutcome();
  return outcome === 'busy' ? retryWhileBusy(getCallOutcome) : outcome;
}
