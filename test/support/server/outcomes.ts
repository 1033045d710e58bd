/** Resolves to the typed reason of a refused call, or to `succeeded`. An untyped error rejects. */
export async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return 'succeeded';
  } catch (error) {
    if (!error.details?.reason) throw error;
    return error.details.reason;
  }
}
