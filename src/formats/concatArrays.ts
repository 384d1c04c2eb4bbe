/** Returns the elements of `chunks`, in order, in one new array of `ArrayType`. Awaits `onChunkCopied` after each. */
export async function concatArrays<TypedArray extends Uint8Array | Float64Array>(
  ArrayType: new (length: number) => TypedArray,
  chunks: readonly TypedArray[],
  onChunkCopied: () => Promise<void>,
): Promise<TypedArray> {
  const array = new ArrayType(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    array.set(chunk, offset);
    offset += chunk.length;
    await onChunkCopied();
  }
  return array;
}
