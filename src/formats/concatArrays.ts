/** Returns the elements of `chunks`, in order, in one new array of `ArrayType`. */
export function concatArrays<TypedArray extends Uint8Array | Float64Array>(
  ArrayType: new (length: number) => TypedArray,
  chunks: readonly TypedArray[],
): TypedArray {
  const array = new ArrayType(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    array.set(chunk, offset);
    offset += chunk.length;
  }
  return array;
}
