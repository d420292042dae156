/** A hidden tab keeps its stream, and a closed one cannot be woken. */
export async function scheduleCatchUp(): Promise<void> {}
