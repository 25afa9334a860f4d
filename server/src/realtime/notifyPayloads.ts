/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more; the remainder is for the prefix. */
const MAX_CHUNK_BYTES = 7900;

/**
 * Splits `text` between code points. Each payload starts with the count of those that follow it,
 * which also keeps PostgreSQL from merging equal payloads of one transaction.
 */
export function splitIntoPayloads(text: string): string[] {
  const encoder = new TextEncoder();
  const buffer = new Uint8Array(MAX_CHUNK_BYTES);
  const chunks: string[] = [];
  for (let remainder = text; remainder !== '';) {
    const { read } = encoder.encodeInto(remainder, buffer);
    chunks.push(remainder.slice(0, read));
    remainder = remainder.slice(read);
  }
  return chunks.map((chunk, index) => `${chunks.length - index - 1} ${chunk}`);
}

/** The payloads of one transaction arrive in order, with none of another between them. */
export function createPayloadJoiner(handleText: (text: string) => void): (payload: string) => void {
  const chunks: string[] = [];
  return (payload) => {
    chunks.push(payload.slice(payload.indexOf(' ') + 1));
    if (payload.startsWith('0 ')) handleText(chunks.splice(0).join(''));
  };
}
